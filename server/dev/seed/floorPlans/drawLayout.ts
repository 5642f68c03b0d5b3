import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import type {EncodedImage} from '../../../src/floorPlans/images/repository.js';
import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  type Layout,
  type Room,
} from './layouts.js';

const PIXELS_PER_UNIT = 3;
const WIDTH_PX = DRAWING_WIDTH * PIXELS_PER_UNIT;
const HEIGHT_PX = DRAWING_HEIGHT * PIXELS_PER_UNIT;
const LABEL_FONT_FILE = fileURLToPath(
  new URL('../../../../src/assets/fonts/Inter-Regular.ttf', import.meta.url),
);

export async function drawLayout({rooms}: Layout): Promise<EncodedImage> {
  const roomShapes = rooms.map(
    ([, x, y, width, height]) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#191d28" stroke-width="3"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}"
      viewBox="0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}" stroke="#4b546a">
    <rect width="100%" height="100%" fill="#151822"/>${roomShapes.join('')}
    <rect width="100%" height="100%" fill="none" stroke-width="9"/></svg>`;
  const content = await sharp(Buffer.from(svg))
    .composite(await Promise.all(rooms.map(drawLabel)))
    .png()
    .toBuffer();
  return {
    contentType: 'image/png',
    content,
    width: WIDTH_PX,
    height: HEIGHT_PX,
  };
}

/** Centers the room's name. The font is a file, so that the drawing needs none of the host's. */
async function drawLabel([name, x, y, width, height]: Room) {
  const {data, info} = await sharp({
    text: {
      text: `<span foreground="#9aa3b5">${name}</span>`,
      font: `Inter ${20 * PIXELS_PER_UNIT}`,
      fontfile: LABEL_FONT_FILE,
      rgba: true,
    },
  })
    .png()
    .toBuffer({resolveWithObject: true});
  return {
    input: data,
    left: Math.round((x + width / 2) * PIXELS_PER_UNIT - info.width / 2),
    top: Math.round((y + height / 2 - 8) * PIXELS_PER_UNIT),
  };
}
