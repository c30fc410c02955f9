import type { Place, Point } from './contract';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle on a photo, in its pixels, turned clockwise by `angle` radians. */
export interface Frame extends Size {
  centre: Point;
  angle: number;
}

const QUARTER_TURN = Math.PI / 2;

export function turned([x, y]: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x * cos - y * sin, x * sin + y * cos];
}

function inPixels([x, y]: Point, photo: Size): Point {
  return [x * photo.width, y * photo.height];
}

/** The way that the print runs; longer lines count for more. */
function printAngle(places: Place[], photo: Size): number {
  const [x, y] = places
    .map(({ corners: [[x1, y1], [x2, y2]] }) => inPixels([x2 - x1, y2 - y1], photo))
    .reduce(([sumX, sumY], [runX, runY]) => [sumX + runX, sumY + runY], [0, 0]);
  return Math.atan2(y, x);
}

function frameAround(points: Point[], photo: Size, angle: number, margin: number): Frame {
  const level = points.map((point) => turned(inPixels(point, photo), -angle));
  const xs = level.map(([x]) => x);
  const ys = level.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const padding = Math.max(1, 2 * margin * Math.min(width, height));
  const centre = turned([left + width / 2, top + height / 2], angle);
  return { centre, angle, width: width + padding, height: height + padding };
}

/** A place, level with its print. The margin is a share of its shorter side. */
export function placeFrame(place: Place, photo: Size, margin: number): Frame {
  return frameAround(place.corners, photo, printAngle([place], photo), margin);
}

const PHOTO_CORNERS: Point[] = [
  [0, 0],
  [1, 1],
];

/** The whole photo, given the quarter turns that stand its lines of print upright. */
export function uprightFrame(lines: Place[], photo: Size): Frame {
  const angle = Math.round(printAngle(lines, photo) / QUARTER_TURN) * QUARTER_TURN;
  return frameAround(PHOTO_CORNERS, photo, angle, 0);
}

/** The scale at which a frame just fits a box. */
export function fitScale(frame: Size, box: Size): number {
  return Math.min(box.width / frame.width, box.height / frame.height);
}

/** Where a point of the photo lies from the centre of a frame, along the frame's own sides. */
export function offsetIn(frame: Frame, [x, y]: Point): Point {
  return turned([x - frame.centre[0], y - frame.centre[1]], -frame.angle);
}

const PRINT_MARGIN = 0.06;
const VALUES_MARGIN = 0.2;
/** How far past the whole of the print a view may close in on the values. */
const CLOSEST = 2.5;

/** An upright view of a photo's values, or else of its print, kept within the photo if it can be. */
export function labelFrame(lines: Place[], values: Place[], photo: Size, box: Size): Frame {
  const whole = uprightFrame(lines, photo);
  if (lines.length === 0) return whole;
  const around = (places: Place[], margin: number) =>
    frameAround(
      places.flatMap(({ corners }) => corners),
      photo,
      whole.angle,
      margin,
    );
  const print = around(lines, PRINT_MARGIN);
  const label = values.length > 0 ? around(values, VALUES_MARGIN) : print;
  const closeUp = Math.min(fitScale(label, box), CLOSEST * fitScale(print, box));
  const scale = Math.max(closeUp, fitScale(whole, box));

  const within = (offset: number, side: keyof Size) => {
    const slack = Math.max(0, whole[side] - box[side] / scale) / 2;
    return Math.min(slack, Math.max(-slack, offset));
  };
  const [across, down] = offsetIn(whole, label.centre);
  const [x, y] = turned([within(across, 'width'), within(down, 'height')], whole.angle);
  const centre: Point = [whole.centre[0] + x, whole.centre[1] + y];
  return { centre, angle: whole.angle, width: box.width / scale, height: box.height / scale };
}
