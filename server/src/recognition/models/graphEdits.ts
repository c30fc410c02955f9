import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  ValueInfoProtoSchema,
  type GraphProto,
  type NodeProto,
} from 'onnx-buf';

const SCALED_CONVOLUTION = ['Conv', 'Mul', 'Add'];
const SCALED_HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

/** Each constant's numbers, as arrays that write through to the graph. */
function constantsOf(graph: GraphProto): Map<string | undefined, Float32Array> {
  return new Map(
    graph.node.flatMap(({ opType, attribute, output }) => {
      const tensor = attribute[0]?.t;
      if (opType !== 'Constant' || !tensor) return [];
      tensor.rawData = new Uint8Array(tensor.rawData);
      return [[output[0], new Float32Array(tensor.rawData.buffer)]];
    }),
  );
}

function rescale(values: Float32Array, scale: number, shift = 0): void {
  for (let index = 0; index < values.length; index++) {
    values[index] = values[index]! * scale + shift;
  }
}

/**
 * PaddleOCR's export follows each convolution with up to eight steps of plain arithmetic, which
 * onnxruntime runs one by one. Folded into the weights, the same sums take at most three.
 */
export function foldArithmetic(graph: GraphProto): void {
  const constants = constantsOf(graph);
  const steps = graph.node.filter(({ opType }) => opType !== 'Constant');
  const operandsOf = (step: NodeProto) => step.input.flatMap((name) => constants.get(name) ?? []);

  /** Takes the next steps if they match. Both patterns end by scaling and shifting. */
  function take(pattern: string[]) {
    if (pattern.some((opType, index) => steps[index]?.opType !== opType)) return undefined;
    const taken = steps.splice(0, pattern.length);
    const [scale = 1, shift = 0] = taken.slice(-2).map((step) => operandsOf(step)[0]?.[0]);
    return { first: taken[0]!, scaling: taken.at(-2)!, shifting: taken.at(-1)!, scale, shift };
  }

  graph.node = graph.node.filter(({ opType }) => opType === 'Constant');
  while (steps.length > 0) {
    const convolution = take(SCALED_CONVOLUTION);
    if (!convolution) {
      graph.node.push(...steps.splice(0, 1));
      continue;
    }
    const swish = take(SCALED_HARD_SWISH);
    const gain = swish?.scale ?? 1;
    const [weights, biases] = operandsOf(convolution.first);
    rescale(weights!, gain * convolution.scale);
    rescale(biases!, gain * convolution.scale, gain * convolution.shift);
    const sums = convolution.shifting.output;
    graph.node.push({ ...convolution.first, output: sums });
    if (!swish) continue;
    const gate = create(NodeProtoSchema, {
      opType: 'HardSigmoid',
      input: sums,
      output: swish.first.output,
      attribute: [{ name: 'alpha', type: AttributeType.FLOAT, f: 1 / (6 * gain) }],
    });
    graph.node.push(gate, { ...swish.scaling, input: [...sums, ...gate.output] }, swish.shifting);
  }
}

/** Makes the model hand over only each frame's best characters, not all 6,625. */
export function keepBest(graph: GraphProto, count: number): void {
  const best = create(NodeProtoSchema, {
    opType: 'TopK',
    input: graph.output.map(({ name }) => name),
    output: ['chances', 'indexes'],
    attribute: [{ name: 'k', type: AttributeType.INT, i: BigInt(count) }],
  });
  graph.node.push(best);
  graph.output = best.output.map((name) => create(ValueInfoProtoSchema, { name }));
}

/** How one plane of a model's input is made from a channel's bytes. */
interface Plane {
  channel: number;
  mean: number;
  deviation: number;
}

/** Makes the model take RGB bytes, a quarter the size of the planes that it then makes itself. */
export function takePixels(graph: GraphProto, planes: Plane[]): void {
  const weights = planes.flatMap(({ channel, deviation }) =>
    planes.map((_, from) => Number(from === channel) / 255 / deviation),
  );
  const biases = planes.map(({ mean, deviation }) => -mean / deviation);
  const constant = (name: string, dims: bigint[], floatData: number[]) =>
    create(TensorProtoSchema, { name, dims, dataType: DataType.FLOAT, floatData });
  graph.initializer.push(
    constant('weights', [3n, 3n, 1n, 1n], weights),
    constant('biases', [3n], biases),
  );

  const channelsFirst = { name: 'perm', type: AttributeType.INTS, ints: [0n, 3n, 1n, 2n] };
  const toFloat = { name: 'to', type: AttributeType.INT, i: BigInt(DataType.FLOAT) };
  const steps = [
    { opType: 'Cast', input: ['pixels'], output: ['levels'], attribute: [toFloat] },
    { opType: 'Transpose', input: ['levels'], output: ['channels'], attribute: [channelsFirst] },
    { opType: 'Conv', input: ['channels', 'weights', 'biases'], output: [graph.input[0]!.name] },
  ];
  graph.node.unshift(...steps.map((step) => create(NodeProtoSchema, step)));
  const bytes = { case: 'tensorType', value: { elemType: DataType.UINT8 } } as const;
  graph.input = [create(ValueInfoProtoSchema, { name: 'pixels', type: { value: bytes } })];
}
