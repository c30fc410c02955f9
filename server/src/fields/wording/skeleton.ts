import { plainPrint } from '@/core/plainPrint';

import { TWIN_CHARACTERS } from '../../knowledge/lookAlikes';

/** Text as far as a reading can be trusted: no case, accents, spaces or marks, and twins alike. */
interface Skeleton {
  bones: string;
  /** For each index of `bones`, its index in the text. */
  indexes: number[];
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const TWINS = new Map(
  TWIN_CHARACTERS.flatMap((twins) => [...twins].map((char) => [char, twins.charAt(0)])),
);

export function skeletonOf(text: string): Skeleton {
  const plain = plainPrint(text);
  const skeleton: Skeleton = { bones: '', indexes: [] };
  for (let index = 0; index < plain.length; index++) {
    const char = plain.charAt(index);
    if (!LETTER_OR_DIGIT.test(char)) continue;
    skeleton.bones += TWINS.get(char) ?? char;
    skeleton.indexes.push(index);
  }
  return skeleton;
}

export const bonesOf = (text: string) => skeletonOf(text).bones;
