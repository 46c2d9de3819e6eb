import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { addGeneratedPhoto, createSolidImage } from '@test/generatedPhotos';
import { waitFor } from '@testing-library/react-native';
import type { Project } from '@/document/schema';
import { DEFAULT_TEXT_STYLE } from '@/document/textEdits';
import {
  createTextSession,
  type TextSession,
} from '@/features/editor/panels/text/createTextSession';
import { measureText } from '@/rendering/text/textLayout';
import { createSystems, type Systems } from '@/systems/createSystems';
import { createEditor, type Editor } from '@/systems/editor';
import type { FontStore } from '@/systems/fonts';

let services: FakeServices;
let systems: Systems;
let fonts: FontStore;

beforeEach(async () => {
  services = createFakeServices();
  systems = createSystems(services);
  fonts = systems.fonts;
  await fonts.loadFonts([]);
});

function openEditor(overrides: Partial<Project> = {}): Editor {
  const editor = createEditor(createProject(overrides), async () => {});
  editor.stopAutosave();
  return editor;
}

function openSession(editor: Editor, frameId: string | null = null): TextSession {
  editor.selectFrame(frameId);
  editor.openPanel('text');
  const session = createTextSession(editor, systems);
  session.startSession();
  return session;
}

async function openSessionOnPhoto(color: string): Promise<TextSession> {
  const source = await addGeneratedPhoto(services, 'photo.jpg', createSolidImage(80, 100, color));
  return openSession(openEditor({ frames: [createPhotoFrame(source)] }));
}

describe('new text', () => {
  it('lands in the middle of the visible slide', () => {
    const editor = openEditor();
    editor.showSlide(2);

    openSession(editor).previewText('Summer');

    expect(editor.project$.peek().frames).toMatchObject([{ text: 'Summer', x: 2.5, y: 0.625 }]);
  });

  it('is selected once it has content', () => {
    const editor = openEditor({ frames: [createPhotoFrame()] });
    const session = openSession(editor, 'photo-1');

    session.previewText('S');

    expect(editor.selectedFrameId$.peek()).toBe(session.frame$.peek().id);
  });

  it('shows a placeholder in the chosen style while it is empty', () => {
    const editor = openEditor();

    openSession(editor).commitStyle({ face: 'bundledScript' });

    expect(editor.placeholderFrame$.peek()).toMatchObject({
      text: 'Your text',
      face: 'bundledScript',
    });
  });

  it('removes the placeholder when the panel closes', () => {
    const editor = openEditor();
    openSession(editor);

    editor.closePanel();

    expect(editor.placeholderFrame$.peek()).toBeNull();
  });

  it('turns dark on a bright photo', async () => {
    const session = await openSessionOnPhoto('#F0E8E0');

    await waitFor(() =>
      expect(session.frame$.peek()).toMatchObject({ color: '#2B2118', hasShadow: false })
    );
  });

  it('turns white again on a dark photo', async () => {
    fonts.lastTextStyle$.set({ ...DEFAULT_TEXT_STYLE, color: '#2B2118', hasShadow: false });

    const session = await openSessionOnPhoto('#405060');

    await waitFor(() =>
      expect(session.frame$.peek()).toMatchObject({ color: '#FFFFFF', hasShadow: true })
    );
  });

  it('is white with a shadow on a photo', () => {
    const session = openSession(openEditor({ frames: [createPhotoFrame()] }));

    expect(session.frame$.peek()).toMatchObject({ color: '#FFFFFF', hasShadow: true });
  });

  it('is dark on a light background', () => {
    const session = openSession(openEditor({ background: { type: 'ink', value: 'paper' } }));

    expect(session.frame$.peek()).toMatchObject({ color: '#2B2118', hasShadow: false });
  });

  it('reuses the last style, also in another project', () => {
    const style = { face: 'sys3', sizePt: 30, color: '#27405F', outlineWidth: 3 } as const;
    openSession(openEditor()).commitStyle(style);

    expect(openSession(openEditor()).frame$.peek()).toMatchObject(style);
  });

  it('takes the style of the frontmost text after a restart', () => {
    const editor = openEditor({ frames: [createTextFrame({ face: 'sys2', sizePt: 20 })] });

    expect(openSession(editor).frame$.peek()).toMatchObject({ text: '', face: 'sys2', sizePt: 20 });
  });

  it('is measured again when its fallback font has loaded', async () => {
    const session = openSession(openEditor());

    session.previewText('🌊🌊');
    const sceneFonts = await fonts.loadFonts([session.frame$.peek()]);

    const frame = session.frame$.peek();
    expect(frame.width).toBe(measureText({ ...frame, width: 1 }, sceneFonts).longestLineWidth);
  });
});

describe('empty text', () => {
  it('never enters the project', () => {
    const editor = openEditor();
    const session = openSession(editor);

    session.commitStyle({ sizePt: 80 });
    session.previewText(' \n');

    expect(editor.project$.peek()).toEqual(createProject());
  });

  it('leaves no undo entry after typing and clearing', () => {
    const editor = openEditor();
    const session = openSession(editor);

    session.previewText('Sum');
    session.previewText('');
    editor.closePanel();

    expect(editor.canUndo$.peek()).toBe(false);
  });

  it('is restored by undo after existing text was cleared', () => {
    const editor = openEditor({ frames: [createTextFrame()] });
    openSession(editor, 'text-1').previewText('');
    editor.closePanel();

    editor.undoEdit();

    expect(editor.project$.peek().frames).toEqual([createTextFrame()]);
  });

  it('returns to its z order and rotation when text is typed again', () => {
    const editor = openEditor({ frames: [createTextFrame({ rotation: 30 }), createPhotoFrame()] });
    const session = openSession(editor, 'text-1');

    session.previewText('');
    session.previewText('Fall');

    expect(editor.project$.peek().frames[0]).toMatchObject({
      id: 'text-1',
      text: 'Fall',
      rotation: 30,
    });
  });
});

describe('undo', () => {
  it('reverts a run of typing in one step', () => {
    const editor = openEditor();
    const session = openSession(editor);
    session.previewText('S');
    session.previewText('Su');

    editor.undoEdit();

    expect(editor.project$.peek().frames).toEqual([]);
  });

  it('reverts a size drag in one step and keeps the typing before it', () => {
    const editor = openEditor();
    const session = openSession(editor);
    session.previewText('Summer');
    session.previewStyle({ sizePt: 60 });
    session.previewStyle({ sizePt: 70 });
    session.commitStyle({ sizePt: 72 });

    editor.undoEdit();

    expect(session.frame$.peek()).toMatchObject({ text: 'Summer', sizePt: 48 });
  });

  it('has no entry for a size drag that returns to its start', () => {
    const editor = openEditor({ frames: [createTextFrame({ x: 0.45 })] });
    const session = openSession(editor, 'text-1');

    session.previewStyle({ sizePt: 200 });
    session.commitStyle({ sizePt: 48 });

    expect(editor.canUndo$.peek()).toBe(false);
  });
});

describe('selection', () => {
  it('switches to other text that the user selects', () => {
    const editor = openEditor({
      frames: [createTextFrame(), createTextFrame({ id: 'text-2', text: 'Fall' })],
    });
    const session = openSession(editor, 'text-1');

    editor.selectFrame('text-2');

    expect(session.frame$.peek().text).toBe('Fall');
  });

  it.each(['photo-1', null])('closes the panel when the selection becomes %s', (frameId) => {
    const editor = openEditor({ frames: [createPhotoFrame(), createTextFrame()] });
    openSession(editor, 'text-1');

    editor.selectFrame(frameId);

    expect(editor.activePanel$.peek()).toBeNull();
  });
});
