import { fromByteArray } from 'base64-js';
import type { DevControls, EncodedFile } from './devControls';
import type { PreviewDevice } from './previewDevice';

function createRow(label: string, control: HTMLElement): HTMLElement {
  const row = document.createElement('label');
  row.append(label, control);
  return row;
}

function createSelect<T>(options: T[], initial: T, onChange: (option: T) => void): HTMLElement {
  const select = document.createElement('select');
  select.append(...options.map((option) => new Option(String(option ?? 'never'))));
  select.selectedIndex = options.indexOf(initial);
  select.addEventListener('change', () => onChange(options[select.selectedIndex]));
  return select;
}

async function encodeFile(file: File): Promise<EncodedFile> {
  return { fileName: file.name, base64: fromByteArray(new Uint8Array(await file.arrayBuffer())) };
}

function createFileInput(onFiles: (files: EncodedFile[]) => Promise<void>): HTMLElement {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  input.addEventListener('change', async () => {
    await onFiles(await Promise.all(Array.from(input.files ?? [], encodeFile)));
    input.value = '';
  });
  return input;
}

function createButton(textContent: string, onclick: () => void): HTMLElement {
  return Object.assign(document.createElement('button'), { textContent, onclick });
}

async function downloadSavedSlides(controls: DevControls): Promise<void> {
  for (const { fileName, base64 } of await controls.getSavedSlides()) {
    const link = { download: fileName, href: `data:image/jpeg;base64,${base64}` };
    Object.assign(document.createElement('a'), link).click();
  }
}

async function removeNamedPhoto(controls: DevControls): Promise<void> {
  const fileName = prompt('File name', 'travel-beach-cliff.jpg');
  if (fileName !== null) {
    await controls.removeLibraryPhoto(fileName);
  }
}

/** Adds the side panel of `/?controls`, outside the app. */
export function mountControlsPanel(controls: DevControls, device: PreviewDevice): void {
  const billing = device.billingState$.peek();
  const library = device.libraryState$.peek();
  const panel = document.createElement('aside');
  panel.append(
    Object.assign(document.createElement('h2'), { textContent: 'Preview device' }),
    createRow('Add photos to the library', createFileInput(controls.addLibraryPhotos)),
    createRow('Share photos from another app', createFileInput(controls.sharePhotos)),
    createRow(
      'Photo access',
      createSelect(
        ['full', 'limited', 'denied', 'undetermined'],
        library.access,
        controls.setPhotoAccess
      )
    ),
    createRow(
      'Storage is full after this many saves',
      createSelect([null, 0, 1, 2, 3], library.remainingSaveCount, controls.setRemainingSaveCount)
    ),
    createRow(
      'Entitlement',
      createSelect(['none', 'yearly', 'lifetime'], billing.kind, controls.setEntitlement)
    ),
    createRow(
      'Next purchase',
      createSelect(
        ['purchased', 'cancelled', 'pending', 'failed'],
        billing.purchaseResult,
        controls.setPurchaseResult
      )
    ),
    createRow(
      'Store is reachable',
      createSelect([true, false], billing.isStoreReachable, controls.setStoreReachable)
    ),
    createRow('Mail account exists', createSelect([true, false], true, controls.setMailAvailable)),
    createRow('Keyboard height', createSelect([0, 200, 336], 0, controls.setKeyboardHeight)),
    createButton('Remove a library photo', () => removeNamedPhoto(controls)),
    createButton('Download saved slides', () => downloadSavedSlides(controls))
  );
  document.body.append(panel);
}
