// Workers are plain JavaScript: a TypeScript loader in each would outweigh the models.
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { workerData } from 'piscina';

const session = await InferenceSession.create(new Uint8Array(workerData.model), {
  intraOpNumThreads: workerData.cores,
  logSeverityLevel: 3,
  // A memory plan is kept for each input size, and hardly two of ours are alike.
  enableMemPattern: false,
  // Spinning threads would take the cores from the other workers.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
});

/** @param {import('../models/model').ModelInput} input */
export default async function runModel({ data, dims }) {
  const outputs = await session.run({ [session.inputNames[0]]: new Tensor(data, dims) });
  return session.outputNames.map((name) => outputs[name]?.data);
}
