const DASHES = /[\u2010-\u2015\u2212]/g;
const ACCENTS = /[\u0300-\u036f]/g;

function plainCharacter(char: string): string {
  const plain = char.normalize('NFKD').replace(ACCENTS, '').normalize('NFC').toLowerCase();
  return plain.length === 1 ? plain : char;
}

/** Lower case without accents or full-width forms. Every character keeps its index. */
export function plainPrint(text: string): string {
  return text
    .replace(DASHES, '-')
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(/[^ -~]/g, plainCharacter);
}

/** A pattern for any of these plain words, which prefers the longest. */
export function anyOf(words: Iterable<string>): string {
  return [...words].sort((a, b) => b.length - a.length).join('|');
}
