import { phrases } from '../lists';

export interface Maker {
  /** As the record shows it. */
  name: string;
  /** Other printed names, and domains that do not spell the name. */
  aliases?: string[];
  /** Product lines and addresses that give the maker away when its name cannot be read. */
  signs?: string[];
  /** Usual shapes, in capitals. They are hints: no code is rejected or silently changed for them. */
  catalog?: RegExp;
  lot?: RegExp;
}

/** Makers known only by name, written as "Name = alias = alias". */
export const named = (table: string): Maker[] =>
  phrases(table).map((entry) => {
    const [name = entry, ...aliases] = entry.split(' = ');
    return { name, aliases };
  });
