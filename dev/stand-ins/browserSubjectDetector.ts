import wasmAsset from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import modelAsset from '@mediapipe/face_detection/face_detection_full_range.tflite';
import { Asset } from 'expo-asset';
import type { FaceModelOutput, RunFaceModel } from '@/detection/faceModel';
import { createModelDetector } from '@/services/createModelDetector';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import { MAX_CONCURRENT_DETECTIONS, type SubjectDetector } from '@/services/SubjectDetector';
import { createWorkerPool } from './createWorkerPool';

/** A blob passes to a worker without a copy. */
async function fetchAsset(assetId: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return response.blob();
}

/** As on Android, each concurrent detection has its own model, off the JavaScript thread. */
async function startModelWorkers(): Promise<RunFaceModel> {
  const workers = Array.from(
    { length: MAX_CONCURRENT_DETECTIONS },
    () => new Worker(new URL('./faceModelWorker', window.location.href))
  );
  const files = await Promise.all([wasmAsset, modelAsset].map(fetchAsset));
  for (const worker of workers) {
    worker.postMessage(files);
  }
  return createWorkerPool<FaceModelOutput>(workers);
}

/** Starts loading the model and returns at once. The first detection waits for the model. */
export function loadBrowserSubjectDetector(photoDecoder: PhotoDecoder): SubjectDetector {
  const modelPromise = startModelWorkers();
  modelPromise.catch((error: unknown) => console.warn('the face model did not load', error));
  return createModelDetector({
    photoDecoder,
    runFaceModel: async (input) => (await modelPromise)(input),
  });
}
