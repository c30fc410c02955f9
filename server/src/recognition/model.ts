process.env.ORT_DISABLE_TELEMETRY = '1';
const ort = await import('onnxruntime-node');

/** An image as three colour planes. */
export interface ModelInput {
  width: number;
  height: number;
  planes: Float32Array;
}

export async function loadModel(path: string) {
  const session = await ort.InferenceSession.create(path, {
    intraOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  return async ({ width, height, planes }: ModelInput) => {
    const outputs = await session.run({ x: new ort.Tensor(planes, [1, 3, height, width]) });
    return Object.values(outputs)[0]!.data as Float32Array;
  };
}
