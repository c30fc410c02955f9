import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { readFile } from 'node:fs/promises';
import { ModelProtoSchema, type GraphProto } from 'onnx-buf';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** An image as blue, green and red planes. */
export interface ModelInput {
  width: number;
  height: number;
  planes: Float32Array;
}

/** Loads a model, edited in memory, and returns the function that runs it. */
export async function loadModel(
  path: string,
  edit: (graph: GraphProto) => void,
  options: InferenceSession.SessionOptions,
) {
  const model = fromBinary(ModelProtoSchema, await readFile(path));
  edit(model.graph!);
  const session = await InferenceSession.create(toBinary(ModelProtoSchema, model), {
    logSeverityLevel: 3,
    // A memory plan is kept for each input size, and hardly two of ours are alike.
    enableMemPattern: false,
    ...options,
  });
  return async ({ width, height, planes }: ModelInput) => {
    const outputs = await session.run({ x: new Tensor(planes, [1, 3, height, width]) });
    return session.outputNames.map((name) => outputs[name]!.data);
  };
}
