import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { readFile } from 'node:fs/promises';
import { ModelProtoSchema, type GraphProto } from 'onnx-buf';

import { startPool } from '../workers/pool';

export interface ModelInput {
  data: Float32Array | Uint8Array;
  dims: number[];
}

interface ModelOptions {
  edit: (graph: GraphProto) => void;
  workers: number;
  coresEach: number;
  warmUp: ModelInput;
}

/** Resolves once workers have loaded the model, edited in memory, and run it once. */
export async function startModel<Outputs>(path: string, options: ModelOptions) {
  const { edit, workers, coresEach, warmUp } = options;
  process.env.ORT_DISABLE_TELEMETRY = '1';
  // Unless the main thread holds it too, the addon unloads with its last worker, and for good.
  await import('onnxruntime-node');

  const model = fromBinary(ModelProtoSchema, await readFile(path));
  edit(model.graph!);
  const bytes = toBinary(ModelProtoSchema, model);
  const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
  shared.set(bytes);
  const pool = startPool<ModelInput, Outputs>('modelWorker.js', workers, {
    model: shared,
    cores: coresEach,
  });
  await Promise.all(Array.from({ length: workers }, () => pool.run(() => warmUp)));
  return pool;
}
