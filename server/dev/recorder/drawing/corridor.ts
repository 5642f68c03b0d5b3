import {drawPanel, drawSlab, type Point} from './perspective.js';

const WALL_X = 2;
export const CEILING_Y = 2.9;
const NEAR_Z = 1;
export const FAR_Z = 5.5;
const DOOR_WIDTH = 1;
const DOOR_HEIGHT = 2.1;

/** Draws the faces that the camera sees of a box on the left of the corridor. */
function drawCarton([x, y, z]: Point, size: number): string[] {
  const [right, top, back] = [x + size, y + size * 0.75, z + size];
  return [
    drawPanel('#6f6350', [x, y, z], [right, top, z]),
    drawPanel('#5d5343', [right, y, z], [right, top, back]),
    drawSlab('#8b7e67', [x, top, z], [right, top, back]),
    drawPanel('#b9b6aa', [x + 0.08, y + 0.1, z], [x + 0.24, y + 0.2, z]),
  ];
}

function drawFloor(): string[] {
  const shapes = [
    drawSlab('#3f4544', [-WALL_X, 0, NEAR_Z], [WALL_X, 0, FAR_Z]),
  ];
  for (let x = -WALL_X; x < WALL_X; x += 0.5) {
    for (let z = NEAR_Z; z < FAR_Z; z += 0.5) {
      const fill = (x + z) % 1 === 0 ? '#636a68' : '#5d6462';
      shapes.push(
        drawSlab(fill, [x + 0.008, 0, z + 0.012], [x + 0.492, 0, z + 0.488]),
      );
    }
  }
  return [...shapes, drawSlab('#2d3232', [-0.65, 0, 4.7], [0.65, 0, 5.4])];
}

export function drawCorridor(): string[] {
  const halfDoor = DOOR_WIDTH / 2;
  return [
    ...drawFloor(),
    drawSlab(
      '#6a706e',
      [-WALL_X, CEILING_Y, NEAR_Z],
      [WALL_X, CEILING_Y, FAR_Z],
    ),
    drawSlab('#f2f6f2', [-0.6, CEILING_Y, 4], [0.6, CEILING_Y, 4.5]),
    drawPanel('url(#wall)', [-WALL_X, 0, FAR_Z], [-halfDoor, CEILING_Y, FAR_Z]),
    drawPanel('url(#wall)', [halfDoor, 0, FAR_Z], [WALL_X, CEILING_Y, FAR_Z]),
    drawPanel(
      '#a4aaa5',
      [-halfDoor - 0.02, DOOR_HEIGHT, FAR_Z],
      [halfDoor + 0.02, CEILING_Y, FAR_Z],
    ),
    ...[-WALL_X, WALL_X].flatMap(x => [
      drawPanel('#838a86', [x, 0, NEAR_Z], [x, CEILING_Y, FAR_Z]),
      drawPanel('#697270', [x, 0, NEAR_Z], [x, 0.95, FAR_Z]),
      drawPanel('#303535', [x, 0, NEAR_Z], [x, 0.1, FAR_Z]),
      drawPanel(
        '#303535',
        [x, 0, FAR_Z],
        [Math.sign(x) * halfDoor, 0.1, FAR_Z],
      ),
      drawPanel(
        '#303535',
        [Math.sign(x) * halfDoor, 0, FAR_Z],
        [Math.sign(x) * (halfDoor + 0.07), DOOR_HEIGHT, FAR_Z],
      ),
    ]),
    drawPanel(
      '#303535',
      [-halfDoor - 0.07, DOOR_HEIGHT, FAR_Z],
      [halfDoor + 0.07, DOOR_HEIGHT + 0.07, FAR_Z],
    ),
    // The exit sign, the card reader, and a notice board.
    drawPanel('#7fd6a0', [-0.2, 2.3, FAR_Z], [0.2, 2.46, FAR_Z]),
    drawPanel('#1b1e1f', [0.72, 1.1, FAR_Z], [0.84, 1.3, FAR_Z]),
    drawPanel('#524a3e', [WALL_X, 1.2, 3.2], [WALL_X, 2, 4.6]),
    ...[3.3, 3.72, 4.15].map((z, index) =>
      drawPanel(
        '#c3c7c0',
        [WALL_X, 1.35 + (index % 2) * 0.15, z],
        [WALL_X, 1.75 + (index % 2) * 0.15, z + 0.3],
      ),
    ),
    ...drawCarton([-1.95, 0, 4.6], 0.7),
    ...drawCarton([-1.9, 0.525, 4.7], 0.5),
    ...drawCarton([-1.95, 0, 3.8], 0.6),
  ];
}

/** The door is hinged on the left and opens away from the camera. */
export function drawDoor(angle: number): string[] {
  const getDoorPoint = (offset: number, y: number): Point => [
    -DOOR_WIDTH / 2 + offset * Math.cos(angle),
    y,
    FAR_Z + offset * Math.sin(angle),
  ];
  return [
    drawPanel(
      '#49575f',
      getDoorPoint(0, 0),
      getDoorPoint(DOOR_WIDTH, DOOR_HEIGHT),
    ),
    drawPanel('#c5d0d0', getDoorPoint(0.6, 1.2), getDoorPoint(0.8, 1.9)),
    drawPanel('#a9b0b0', getDoorPoint(0.1, 0.97), getDoorPoint(0.92, 1.03)),
    drawPanel('#7d8688', getDoorPoint(0.03, 0.03), getDoorPoint(0.97, 0.22)),
  ];
}
