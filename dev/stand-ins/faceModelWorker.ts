import ModuleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal';
import type { RunFaceModel } from '@/detection/faceModel';
import { type FaceModelFiles, loadFaceModel } from './liteRtFaceModel';

/**
 * LiteRT runs a script whose URL ends in ".js", then reads the global `ModuleFactory`. Metro serves
 * no script as an asset, so the factory is bundled and this script is empty.
 */
const EMPTY_LOADER_URL = 'data:text/javascript,//.js';

// The first message holds the files. Each later one holds an input tensor.
self.onmessage = ({ data: files }: MessageEvent<Omit<FaceModelFiles, 'loaderUrl'>>) => {
  Object.assign(globalThis, { ModuleFactory });
  let modelPromise: Promise<RunFaceModel> | undefined;

  self.onmessage = ({ data: input, ports: [replyPort] }: MessageEvent<Float32Array>) => {
    // As on Android, the first run loads the model.
    modelPromise ??= loadFaceModel({ ...files, loaderUrl: EMPTY_LOADER_URL });
    modelPromise
      .then((runFaceModel) => runFaceModel(input))
      .then(
        (result) => replyPort.postMessage({ result }),
        (error: unknown) => replyPort.postMessage({ errorMessage: String(error) })
      );
  };
};
