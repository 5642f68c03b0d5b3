/** A point in the corridor, in meters: right of its center line, above the floor, ahead of the camera. */
export type Point = [x: number, y: number, z: number];

export const WIDTH = 720;
export const HEIGHT = 405;
export const FOCAL_LENGTH = 440;
const HORIZON_Y = 82;
const CAMERA_X = 0.5;
const CAMERA_Y = 2.3;

export function projectPoint([x, y, z]: Point): string {
  const scale = FOCAL_LENGTH / z;
  return `${WIDTH / 2 + (x - CAMERA_X) * scale},${HORIZON_Y + (CAMERA_Y - y) * scale}`;
}

function drawPolygon(fill: string, points: Point[]): string {
  return `<polygon fill="${fill}" points="${points.map(projectPoint).join(' ')}"/>`;
}

/** Draws the upright rectangle that has the corners `from` and `to`. */
export function drawPanel(fill: string, from: Point, to: Point): string {
  return drawPolygon(fill, [
    from,
    [to[0], from[1], to[2]],
    to,
    [from[0], to[1], from[2]],
  ]);
}

/** Draws the level rectangle that has the corners `from` and `to`. */
export function drawSlab(fill: string, from: Point, to: Point): string {
  return drawPolygon(fill, [
    from,
    [to[0], from[1], from[2]],
    to,
    [from[0], to[1], to[2]],
  ]);
}
