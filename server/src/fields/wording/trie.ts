interface Trie<T> {
  branches: Map<string, Trie<T>>;
  entries: T[];
}

interface Prefix<T> {
  entry: T;
  end: number;
  /** Characters lost, added or misread. */
  slips: number;
}

/** A second slip is believed only this far into a key, which also keeps the search small. */
const CHARACTERS_PER_SLIP = 4;
const LENGTHS_FOR_SLIPS = [6, 11, 18];

/** How many slips a key of this length can bear and still not be taken for another. */
export const slipsAllowedIn = (length: number) =>
  LENGTHS_FOR_SLIPS.filter((needed) => length >= needed).length;

const emptyTrie = <T>(): Trie<T> => ({ branches: new Map(), entries: [] });

export function trieOf<T>(keyed: Iterable<readonly [string, T]>): Trie<T> {
  const root = emptyTrie<T>();
  for (const [key, entry] of keyed) {
    let node = root;
    for (const char of key) {
      const branch = node.branches.get(char) ?? emptyTrie();
      node.branches.set(char, branch);
      node = branch;
    }
    node.entries.push(entry);
  }
  return root;
}

interface Search<T> {
  text: string;
  start: number;
  maxSlips: number;
  found: Prefix<T>[];
}

function walk<T>(search: Search<T>, node: Trie<T>, end: number, slips: number) {
  const { text, start, maxSlips, found } = search;
  for (const entry of node.entries) found.push({ entry, end, slips });
  const exact = node.branches.get(text.charAt(end));
  if (exact) walk(search, exact, end + 1, slips);
  if (slips === maxSlips || end - start < slips * CHARACTERS_PER_SLIP) return;

  const goesOn = end < text.length;
  if (goesOn && end > start && node.branches.size > 0) walk(search, node, end + 1, slips + 1);
  for (const branch of node.branches.values()) {
    walk(search, branch, end, slips + 1);
    if (goesOn && branch !== exact) walk(search, branch, end + 1, slips + 1);
  }
}

/** Every entry whose key stands in `text` at `start`, give or take some slips. */
export function prefixesAt<T>(root: Trie<T>, text: string, start: number, maxSlips = 0) {
  const found: Prefix<T>[] = [];
  walk({ text, start, maxSlips, found }, root, start, 0);
  return found;
}

/** The entries whose keys differ least from all of `text`. */
export function nearestTo<T>(root: Trie<T>, text: string, maxSlips: number): T[] {
  const whole = prefixesAt(root, text, 0, maxSlips).filter(({ end }) => end === text.length);
  const fewest = Math.min(...whole.map(({ slips }) => slips));
  return [...new Set(whole.filter(({ slips }) => slips === fewest).map(({ entry }) => entry))];
}
