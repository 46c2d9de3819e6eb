import { createPhotoFrame, createProject } from '@test/builders';
import {
  closePanelAndReadProject,
  dragSlider,
  moveSlider,
  pressSwatch,
  selectFrame,
} from '@test/editorActions';
import type { FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';
import type { PhotoFrame } from '@/document/schema';
import { Scene } from '@/rendering/Scene';

function renderTwoPhotos(firstPhoto: Partial<PhotoFrame> = {}): Promise<FakeServices> {
  const frames = [createPhotoFrame(firstPhoto), createPhotoFrame({ id: 'photo-2', x: 1.5 })];
  return renderEditor(createProject({ slideCount: 2, frames }));
}

async function openForFirstPhoto(
  tool: string,
  firstPhoto: Partial<PhotoFrame> = {}
): Promise<FakeServices> {
  const services = await renderTwoPhotos(firstPhoto);
  await selectFrame('photo-1');
  await pressButton(tool);
  return services;
}

function getSceneProps(): typeof screen.root.props {
  return screen.UNSAFE_getByType(Scene).props;
}

describe('Adjust', () => {
  it('filters only the selected photo', async () => {
    const services = await openForFirstPhoto('Adjust');

    await pressByRole('radio', 'Golden');

    expect((await closePanelAndReadProject(services)).frames).toMatchObject([
      { filterId: 'golden' },
      { filterId: null },
    ]);
  });

  it('filters every photo when none is selected', async () => {
    const services = await renderTwoPhotos();
    await pressButton('Adjust');

    await pressByRole('radio', 'Golden');

    expect((await closePanelAndReadProject(services)).frames).toMatchObject([
      { filterId: 'golden' },
      { filterId: 'golden' },
    ]);
  });

  it('copies the filter, intensity and warmth to every photo', async () => {
    const adjustment = { filterId: 'film', filterIntensity: 35, warmth: -8 } as const;
    const services = await openForFirstPhoto('Adjust', adjustment);

    await pressButton('Apply to all');

    expect((await closePanelAndReadProject(services)).frames[1]).toMatchObject(adjustment);
  });

  it('snaps warmth near 0 to 0', async () => {
    const services = await openForFirstPhoto('Adjust', { warmth: 20 });

    await dragSlider('Warmth', [60, 52]);

    expect((await closePanelAndReadProject(services)).frames[0]).toMatchObject({ warmth: 0 });
  });

  it.each(['Intensity', 'Warmth'])(
    'does not re-render the scene during a drag of %s',
    async (label) => {
      await openForFirstPhoto('Adjust', { filterId: 'film' });
      const propsBeforeDrag = getSceneProps();

      moveSlider(label, [80, 90]);

      expect(getSceneProps()).toBe(propsBeforeDrag);
    }
  );

  it('keeps the live value after release, so that the old value never flashes', async () => {
    await openForFirstPhoto('Adjust');

    await dragSlider('Warmth', [70, 80]);

    expect(getSceneProps().liveAdjustment.get()).toEqual({
      frameId: 'photo-1',
      values: { warmth: 30 },
    });
  });

  it('clears the live value on undo', async () => {
    await openForFirstPhoto('Adjust');
    await dragSlider('Warmth', [70, 80]);

    await pressButton('Undo');

    expect(getSceneProps().liveAdjustment.get()).toBeNull();
  });

  it('offers to add a photo when there is none', async () => {
    await renderEditor(createProject());
    await pressButton('Adjust');

    await pressButton('Add a photo');

    expect(await screen.findByRole('heading', { name: 'Add photo' })).toBeOnTheScreen();
  });
});

describe('Style', () => {
  it('gives a borderless photo a border when a color is chosen', async () => {
    const services = await openForFirstPhoto('Style');

    await pressSwatch('Border color', 'Clay');

    expect((await closePanelAndReadProject(services)).frames[0]).toMatchObject({
      borderWidth: 6,
      borderColor: '#C5603F',
    });
  });

  it('gives a borderless photo a wide black film border', async () => {
    const services = await openForFirstPhoto('Style');

    await pressByRole('radio', 'Film');

    expect((await closePanelAndReadProject(services)).frames[0]).toMatchObject({
      borderStyle: 'film',
      borderWidth: 16,
      borderColor: '#0E0E0E',
    });
  });

  it('copies the style but not the filter to every photo', async () => {
    const style = { borderWidth: 4, borderColor: '#27405F', cornerRadius: 12, shadowIntensity: 30 };
    const services = await openForFirstPhoto('Style', { ...style, filterId: 'film' });

    await pressButton('Apply to all');

    expect((await closePanelAndReadProject(services)).frames[1]).toMatchObject({
      ...style,
      filterId: null,
    });
  });
});

describe.each([
  ['Adjust', 'Intensity', { filterIntensity: 20 }],
  ['Adjust', 'Warmth', { warmth: -30 }],
  ['Style', 'Border', { borderWidth: 20 }],
  ['Style', 'Corners', { cornerRadius: 20 }],
  ['Style', 'Shadow', { shadowIntensity: 20 }],
])('the %s slider %s', (tool, label, expected) => {
  it('makes one undo entry a drag', async () => {
    const services = await openForFirstPhoto(tool, { filterId: 'film' });
    await dragSlider(label, [10, 20]);
    await dragSlider(label, [15, 10, 5]);

    await pressButton('Undo');

    expect((await closePanelAndReadProject(services)).frames[0]).toMatchObject(expected);
  });
});

describe('Background', () => {
  it('stores a chosen ink as a manual background', async () => {
    const services = await renderEditor(createProject());
    await pressButton('Background');

    await pressByRole('radio', 'Navy');

    expect(await closePanelAndReadProject(services)).toMatchObject({
      background: { type: 'ink', value: 'navy' },
      isBackgroundManual: true,
    });
  });

  it('stores a hex color', async () => {
    const services = await renderEditor(createProject());
    await pressButton('Background');
    await pressByRole('radio', 'Color');

    fireEvent.changeText(screen.getByLabelText('Hex color'), '#1a2b3c');

    expect((await closePanelAndReadProject(services)).background).toEqual({
      type: 'color',
      value: '#1A2B3C',
    });
  });

  it('changes nothing when the user only switches tabs', async () => {
    await renderEditor(createProject());
    await pressButton('Background');

    await pressByRole('radio', 'Color');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('makes one undo entry a drag of Blur', async () => {
    const { assetRef: value, sourceWidth, sourceHeight } = createPhotoFrame();
    const background = { type: 'photo', value, sourceWidth, sourceHeight, blur: 0 } as const;
    const services = await renderEditor(createProject({ background }));
    await pressButton('Background');
    await dragSlider('Blur', [20, 40]);
    await dragSlider('Blur', [60, 80]);

    await pressButton('Undo');

    expect((await closePanelAndReadProject(services)).background).toMatchObject({ blur: 40 });
  });

  it('says so when photos cover the background', async () => {
    await renderTwoPhotos();

    await pressButton('Background');

    expect(screen.getByText('Your photos cover most of the background.')).toBeOnTheScreen();
  });
});
