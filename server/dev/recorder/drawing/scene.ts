import {CEILING_Y, drawCorridor, drawDoor, FAR_Z} from './corridor.js';
import {
  drawPanel,
  drawSlab,
  FOCAL_LENGTH,
  HEIGHT,
  projectPoint,
  WIDTH,
} from './perspective.js';

type Keyframe = [seconds: number, value: number];

// One person leaves through the door at 10 s, the moment of a clip's event, and returns at 20 s.
const DOOR_ANGLE: Keyframe[] = [
  [0, 0],
  [10, 0],
  [11, 1.4],
  [13, 1.4],
  [15, 0],
  [20, 0],
  [21, 1.4],
  [23, 1.4],
  [25, 0],
];
const PERSON_Z: Keyframe[] = [
  [0, 0.5],
  [3, 0.5],
  [8.5, 5.1],
  [10.6, 5.1],
  [14, 8],
  [18.5, 8],
  [20, 6.6],
  [21, 6.6],
  [28, 0.5],
];
const PERSON_X: Keyframe[] = [
  [0, -0.5],
  [8.5, 0.4],
  [10.6, 0.4],
  [11.4, 0.1],
  [23, 0.1],
  [28, -0.7],
];

function interpolateKeyframes(keyframes: Keyframe[], seconds: number): number {
  const [startTime, startValue] = keyframes.findLast(
    ([time]) => time <= seconds,
  ) ?? [0, 0];
  const [endTime, endValue] = keyframes.find(([time]) => time > seconds) ?? [
    Infinity,
    startValue,
  ];
  const progress = (seconds - startTime) / (endTime - startTime);
  return startValue + (endValue - startValue) * progress;
}

function drawPerson(x: number, z: number): string {
  const stride = Math.sin((z - 5.1) * 5);
  const drawLimb = (color: string, width: number, path: string) =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
  const scale = FOCAL_LENGTH / z;
  return `<g transform="translate(${projectPoint([x, 0, z])}) scale(${scale},${-scale})">
    <ellipse rx="0.32" ry="0.09" opacity="0.25"/>
    ${[-1, 1]
      .flatMap(side => [
        drawLimb(
          '#1c2126',
          0.15,
          `M${side * 0.09},0.9 L${side * 0.09},${0.1 + side * stride * 0.08}`,
        ),
        drawLimb(
          '#272e36',
          0.1,
          `M${side * 0.19},1.39 Q${side * 0.28},1.15 ${side * 0.26},${0.88 - side * stride * 0.05}`,
        ),
      ])
      .join('')}
    <rect x="-0.2" y="0.82" width="0.4" height="0.65" rx="0.09" fill="#2f3842"/>
    <ellipse cy="1.58" rx="0.09" ry="0.12" fill="#86725f"/>
    <ellipse cy="1.64" rx="0.098" ry="0.09" fill="#1d1b1a"/>
  </g>`;
}

/** Draws, as SVG, what a ceiling camera sees of a corridor and its door at `seconds` into the clip. */
export function drawScene(seconds: number): string {
  const personZ = interpolateKeyframes(PERSON_Z, seconds);
  const person = drawPerson(interpolateKeyframes(PERSON_X, seconds), personZ);
  const doorAngle = interpolateKeyframes(DOOR_ANGLE, seconds);
  const readerColor = doorAngle > 0 ? '#6ff0a0' : '#f06a6a';
  const shapes = [
    drawPanel('#d3dcda', [-1, 0, FAR_Z], [1, CEILING_Y, FAR_Z]),
    drawSlab('#aab2af', [-3, 0, FAR_Z], [3, 0, 12]),
    personZ > FAR_Z ? person : '',
    ...drawDoor(doorAngle),
    ...drawCorridor(),
    drawPanel(readerColor, [0.75, 1.24, FAR_Z], [0.81, 1.27, FAR_Z]),
    personZ > FAR_Z ? '' : person,
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="wall" x2="0" y2="1">
      <stop offset="0.3" stop-color="#a4aaa5"/><stop offset="1" stop-color="#828985"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#6a706e"/>
    ${shapes.join('')}
  </svg>`;
}
