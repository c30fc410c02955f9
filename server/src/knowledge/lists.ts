/** The entries of a table written as text, parted by commas or line breaks. */
export const phrases = (table: string) =>
  table
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

/** The entries of a table of single words, parted by white space. */
export const words = (table: string) => table.trim().split(/\s+/);
