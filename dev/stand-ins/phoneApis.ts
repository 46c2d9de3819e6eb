import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Asset } from 'expo-asset';
import { installTrackpad } from './browserTrackpad';
import { installDragScrollLock } from './dragScrollLock';

const SYSTEM_FONT_ASSETS = {
  400: Roboto_400Regular,
  500: Roboto_500Medium,
  600: Roboto_600SemiBold,
};

/** Supplies what a phone has and a browser may lack. */
export async function installPhoneApis(): Promise<void> {
  // Haptics before the first tap would log a browser error.
  navigator.vibrate = () => true;
  // On a phone, touching the canvas does not blur a text field.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('[data-testid=editor-canvas]')) {
      event.preventDefault();
    }
  });
  installDragScrollLock();
  installTrackpad();
  await Promise.all(
    Object.entries(SYSTEM_FONT_ASSETS).map(async ([weight, asset]) => {
      const fontFace = new FontFace('Roboto', `url("${Asset.fromModule(asset).uri}")`, { weight });
      document.fonts.add(await fontFace.load());
    })
  );
}
