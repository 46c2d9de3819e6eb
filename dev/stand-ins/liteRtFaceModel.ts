import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { INPUT_SIZE, type RunFaceModel } from '@/detection/faceModel';
import { RGB_CHANNEL_COUNT } from '@/detection/pixels';

interface FaceModelFiles {
  /** The Emscripten script that instantiates `wasmBytes`. */
  loaderUrl: string;
  wasmBytes: Uint8Array;
  modelBytes: Uint8Array;
}

/** Loads the Android app's face model on LiteRT's WebAssembly build. Call it once a process. */
export async function loadFaceModel(files: FaceModelFiles): Promise<RunFaceModel> {
  // LiteRT passes the global `Module` to Emscripten, which would log status lines as errors.
  Object.assign(globalThis, { Module: { wasmBinary: files.wasmBytes, printErr: logRuntimeError } });
  await loadLiteRt(files.loaderUrl);
  const model = await loadAndCompile(files.modelBytes, { accelerator: 'wasm' });

  return async (input) => {
    const inputTensor = new Tensor(input.slice(), [1, INPUT_SIZE, INPUT_SIZE, RGB_CHANNEL_COUNT]);
    const outputTensors = await model.run(inputTensor);
    const [regressors, scores] = outputTensors.map(
      (tensor) => new Float32Array(tensor.toTypedArray())
    );
    for (const tensor of [inputTensor, ...outputTensors]) {
      tensor.delete();
    }
    return { regressors, scores };
  };
}

function logRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}
