const PITCH = 10;
const HEIGHT = 20;
const LEADING = 26;
const RUN = /\S+(?: \S+)*/g;

/**
 * A photo of rows set in a fixed-width face, where two spaces part one run from the next.
 * `warp` moves each point of the label; `sure` gives a character's confidence.
 */
export function photoOf(rows, { warp = (point) => point, sure = (_char) => 0.99 } = {}) {
  const lines = rows.flatMap((row, level) =>
    [...row.matchAll(RUN)].map(({ 0: text, index }) => {
      const at = (column, down = 0) =>
        warp([100 + (index + column) * PITCH, 100 + level * LEADING + down]);
      const [top, bottom] = [-HEIGHT / 2, HEIGHT / 2];
      const corners = [at(0, top), at(text.length, top), at(text.length, bottom), at(0, bottom)];
      const glyphs = text
        .split('')
        .map((char, column) => ({ char, confidence: sure(char), at: at(column + 0.5) }));
      const height = Math.hypot(corners[0][0] - corners[3][0], corners[0][1] - corners[3][1]);
      return { text, glyphs, corners, height };
    }),
  );
  return { width: 1000, height: 1000, lines: lines.reverse(), barcodes: [] };
}

export const turn =
  (degrees, scale = 1) =>
  ([x, y]) => {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => scale * of((degrees * Math.PI) / 180));
    return [500 + (x - 500) * cos - (y - 500) * sin, 500 + (x - 500) * sin + (y - 500) * cos];
  };

/** Wraps columns `from` to `to` around the near side of a bottle, seen a little from above. */
export const bottle =
  (from, to) =>
  ([x, y]) => {
    const radius = ((to - from) * PITCH) / 2.2;
    const angle = (x - 100 - ((from + to) / 2) * PITCH) / radius;
    return [500 + radius * Math.sin(angle), y + 0.5 * radius * Math.cos(angle)];
  };

/** One view of a label on a bottle. */
export function viewOf(rows, from, to, { warp = (point) => point, ...options } = {}) {
  const visible = rows.map((row) => ' '.repeat(from) + row.slice(from, to));
  return photoOf(visible, { ...options, warp: (point) => warp(bottle(from, to)(point)) });
}
