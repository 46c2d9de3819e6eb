import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { FAKE_CONFIGURATION } from '@test/fakes/fakeConfiguration';
import { openFromSettings } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getMessageError } from '@/features/report/reportMail';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MESSAGE = 'Slide 2 is <b>blank</b> & 100% wrong?';

let services: FakeServices;

function typeMessage(message: string): void {
  fireEvent.changeText(screen.getByLabelText('What happened?'), message);
}

describe('the form', () => {
  beforeEach(async () => {
    services = await openFromSettings('Report a problem');
    typeMessage(MESSAGE);
  });

  it('prefills the mail with the unchanged message and nothing else', async () => {
    await pressButton('Send');

    expect(services.mailComposer.getComposedMessages()).toEqual([
      { recipient: 'support@frieze.example', subject: 'Frieze problem report', body: MESSAGE },
    ]);
  });

  it('adds the contact and the device info when they are given', async () => {
    fireEvent.changeText(screen.getByLabelText(/Where can we reply/), 'reply@example.com');
    await pressByRole('switch', 'Attach device info');

    await pressButton('Send');

    expect(services.mailComposer.getComposedMessages()[0].body).toBe(
      `${MESSAGE}\n\nReply to: reply@example.com\n\nDevice: Frieze 1.0.0, Preview phone, Preview OS 1.0`
    );
  });

  it('explains a short message instead of sending it', async () => {
    typeMessage('Broken');

    await pressButton('Send');

    expect(screen.getByRole('alert')).toHaveTextContent('Write at least 10 characters.');
    expect(services.mailComposer.getComposedMessages()).toEqual([]);
  });

  it.each(['cancelled', 'opened'] as const)(
    'keeps the draft when the composer was %s',
    async (result) => {
      services.mailComposer.setMailResult(result);

      await pressButton('Send');

      expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
    }
  );

  it('keeps the draft after leaving and a restart', async () => {
    await pressButton('Back');
    screen.unmount();

    await openFromSettings('Report a problem', services);

    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it('clears the draft once the mail app has queued it', async () => {
    services.mailComposer.setMailResult('sent');

    await pressButton('Send');
    await pressButton('Report a problem');

    expect(screen.getByText('0 of 2000')).toBeOnTheScreen();
  });

  it('copies the report when there is no mail account', async () => {
    services.mailComposer.setMailResult('unavailable');

    await pressButton('Send');
    await pressButton('Copy report');

    expect(setStringAsync).toHaveBeenCalledWith(`To: support@frieze.example\n\n${MESSAGE}`);
  });
});

it('adds the error of a crashed screen to the mail', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const configuration = Object.defineProperty({ ...FAKE_CONFIGURATION }, 'termsUrl', {
    get() {
      throw new TypeError('termsUrl is unreadable');
    },
  });
  services = await openFromSettings('Privacy', { ...createFakeServices(), configuration });
  await pressButton('Report a problem');
  typeMessage(MESSAGE);

  await pressButton('Send');

  expect(services.mailComposer.getComposedMessages()[0].body).toBe(
    `${MESSAGE}\n\nError details: TypeError: termsUrl is unreadable`
  );
});

it.each([
  {
    title: '9 padded characters',
    message: `  ${'a'.repeat(9)}  `,
    error: 'Write at least 10 characters.',
  },
  { title: '10 characters', message: 'a'.repeat(10), error: null },
  { title: '2000 emoji', message: '👍🏽'.repeat(2000), error: null },
  { title: '2001 characters', message: 'a'.repeat(2001), error: 'Keep it to 2000 characters.' },
])('validates a message of $title', ({ message, error }) => {
  expect(getMessageError(message)).toBe(error);
});
