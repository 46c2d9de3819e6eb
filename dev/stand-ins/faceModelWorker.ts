import ModuleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal';
import type { RunFaceModel } from '@/detection/faceModel';
import { loadFaceModel } from './liteRtFaceModel';

/**
 * LiteRT runs a script whose URL ends in ".js", then reads the global `ModuleFactory`. Metro serves
 * no script as an asset, so the factory is bundled and this script is empty.
 */
const EMPTY_LOADER_URL = 'data:text/javascript,//.js';

async function loadBundledModel(files: Blob[]): Promise<RunFaceModel> {
  const buffers = await Promise.all(files.map((file) => file.arrayBuffer()));
  const [wasmBytes, modelBytes] = buffers.map((buffer) => new Uint8Array(buffer));
  Object.assign(globalThis, { ModuleFactory });
  return loadFaceModel({ loaderUrl: EMPTY_LOADER_URL, wasmBytes, modelBytes });
}

// The first message holds the runtime and the model. Each later one holds an input tensor.
self.onmessage = ({ data: files }: MessageEvent<Blob[]>) => {
  let modelPromise: Promise<RunFaceModel> | undefined;

  self.onmessage = ({ data: input, ports: [replyPort] }: MessageEvent<Float32Array>) => {
    // As on Android, the first run loads the model.
    modelPromise ??= loadBundledModel(files);
    modelPromise
      .then((runFaceModel) => runFaceModel(input))
      .then(
        (result) => replyPort.postMessage({ result }),
        (error: unknown) => replyPort.postMessage({ errorMessage: String(error) })
      );
  };
};
