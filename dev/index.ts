import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';
import { mountControlsPanel } from './controlsPanel';
import { createDevControls } from './devControls';
import { createPreviewDevice } from './previewDevice';
import { installTextFaces } from './stand-ins/browserTextFaces';
import { installPhoneApis } from './stand-ins/phoneApis';

async function startPreview(): Promise<void> {
  const [device] = await Promise.all([
    createPreviewDevice(),
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri }),
    installPhoneApis(),
    installTextFaces(),
  ]);
  globalThis.devControls = createDevControls(device);
  if (new URLSearchParams(location.search).has('controls')) {
    mountControlsPanel(devControls, device);
  }
  // Skia reads CanvasKit when its module is evaluated, so the app loads after it.
  const { App }: typeof import('@/App') = require('@/App');
  registerRootComponent(() => createElement(App, { services: device.services }));
}

void startPreview();
