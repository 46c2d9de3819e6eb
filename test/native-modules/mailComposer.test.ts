import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { createMailComposer } from '@/native-modules/createMailComposer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  isAvailableAsync: jest.fn(async () => true),
}));

const MESSAGE = { recipient: 'support@frieze.example', subject: 'Report', body: '<b>a&b</b>' };

it('passes the body as plain text', async () => {
  await createMailComposer().composeMail(MESSAGE);

  expect(composeAsync).toHaveBeenLastCalledWith({
    recipients: ['support@frieze.example'],
    subject: 'Report',
    body: '<b>a&b</b>',
    isHtml: false,
  });
});

it('reports unavailable without a mail account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

  expect(await createMailComposer().composeMail(MESSAGE)).toBe('unavailable');
});

it.each([
  ['ios', MailComposerStatus.SENT, 'sent'],
  ['ios', MailComposerStatus.SAVED, 'opened'],
  ['ios', MailComposerStatus.CANCELLED, 'cancelled'],
  ['android', MailComposerStatus.SENT, 'opened'],
] as const)('on %s reports status %s as %s', async (platform, status, expectedResult) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(composeAsync).mockResolvedValueOnce({ status });

  expect(await createMailComposer().composeMail(MESSAGE)).toBe(expectedResult);
});
