import type { FileEncoder } from './fileEncoder';

export function jsonEncoder(): FileEncoder {
  let added = 0;
  return {
    opening: '[',
    add(scan) {
      const indented = `\n${JSON.stringify(scan, null, 2)}`.replaceAll('\n', '\n  ');
      return added++ === 0 ? indented : `,${indented}`;
    },
    finish: () => '\n]\n',
  };
}
