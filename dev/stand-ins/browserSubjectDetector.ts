import ModuleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal';
import wasmAsset from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import modelAsset from '@mediapipe/face_detection/face_detection_full_range.tflite';
import { Asset } from 'expo-asset';
import type { RunFaceModel } from '@/detection/faceModel';
import { createModelDetector } from '@/services/createModelDetector';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { SubjectDetector } from '@/services/SubjectDetector';
import { loadFaceModel } from './liteRtFaceModel';

/**
 * LiteRT runs a script whose URL ends in ".js", then reads the global `ModuleFactory`. Metro serves
 * no script as an asset, so the factory is bundled and this script is empty.
 */
const EMPTY_LOADER_URL = 'data:text/javascript,//.js';

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function loadBundledModel(): Promise<RunFaceModel> {
  const [wasmBytes, modelBytes] = await Promise.all([wasmAsset, modelAsset].map(fetchAsset));
  Object.assign(globalThis, { ModuleFactory });
  return loadFaceModel({ loaderUrl: EMPTY_LOADER_URL, wasmBytes, modelBytes });
}

/** Starts loading the model and returns at once. The first detection waits for the model. */
export function loadBrowserSubjectDetector(photoDecoder: PhotoDecoder): SubjectDetector {
  const modelPromise = loadBundledModel();
  modelPromise.catch((error: unknown) => console.warn('the face model did not load', error));
  return createModelDetector({
    photoDecoder,
    async runFaceModel(input) {
      const runModel = await modelPromise;
      // A phone runs the model on another thread. Here each run gets its own task instead.
      await new Promise((resolve) => setTimeout(resolve));
      return runModel(input);
    },
  });
}
