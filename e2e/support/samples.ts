import path from 'node:path';

/** The path of a label photo in dev/samples. An absolute path stays as it is. */
export const samplePath = (name: string) => path.resolve(__dirname, '../../dev/samples', name);

export const USUAL_SAMPLE = 'bromosuccinimide-flat.jpg';
