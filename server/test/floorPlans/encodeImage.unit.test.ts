import assert from 'node:assert';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {encodeImage} from '../../src/floorPlans/images/encodeImage.js';

function createCanvas(width: number, height: number, background = '#888888') {
  return sharp({create: {width, height, channels: 3, background}});
}

function drawLineOnTransparency(color: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"><rect y="18" width="40" height="4" fill="${color}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function encodeValidImage(upload: Buffer) {
  const result = await encodeImage(upload);
  assert('content' in result, 'encodeImage refused the upload');
  return result;
}

describe('encodeImage', () => {
  it('applies the EXIF orientation, and drops the metadata', async () => {
    const upload = await createCanvas(40, 20)
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    const image = await encodeValidImage(upload);

    expect(image).toMatchObject({width: 20, height: 40});
    expect((await sharp(image.content).metadata()).exif).toBeUndefined();
  });

  it('scales a large image down to 2560 px', async () => {
    const upload = await createCanvas(5120, 100).png().toBuffer();

    expect(await encodeImage(upload)).toMatchObject({width: 2560, height: 50});
  });

  it.each([
    ['black', 0xff],
    ['white', 0x12],
  ])('keeps %s lines on transparency visible', async (color, expectedRed) => {
    const image = await encodeValidImage(await drawLineOnTransparency(color));

    const [backgroundRed] = await sharp(image.content).raw().toBuffer();

    expect(backgroundRed).toBe(expectedRed);
  });

  it.each([
    ['a CMYK JPEG', createCanvas(8, 8).toColorspace('cmyk').jpeg()],
    ['a 16-bit PNG', createCanvas(8, 8).toColorspace('rgb16').png()],
    [
      'a gray PNG with alpha',
      createCanvas(8, 8).toColorspace('b-w').ensureAlpha().png(),
    ],
  ])('keeps the brightness of %s', async (_name, source) => {
    const image = await encodeValidImage(await source.toBuffer());

    const [red = 0] = await sharp(image.content).raw().toBuffer();

    // A round trip through a CMYK profile is not exact.
    expect(Math.abs(red - 0x88)).toBeLessThan(16);
  });

  it('stores a PNG that compresses badly as a JPEG of at most 1 MiB', async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
    const upload = await sharp({
      create: {
        width: 1200,
        height: 1200,
        channels: 3,
        background: 'gray',
        noise,
      },
    })
      .png()
      .toBuffer();

    const {contentType, content} = await encodeValidImage(upload);

    expect(contentType).toBe('image/jpeg');
    expect(content.length).toBeLessThanOrEqual(2 ** 20);
  });

  it('refuses a header that declares over 50 megapixels, without decoding', async () => {
    const upload = await createCanvas(8, 8).png().toBuffer();
    // The IHDR chunk has its width at offset 16, its height at 20 and its checksum at 29.
    upload.writeUInt32BE(10_000, 16);
    upload.writeUInt32BE(5001, 20);
    upload.writeUInt32BE(crc32(upload.subarray(12, 29)), 29);

    expect(await encodeImage(upload)).toEqual({failure: 'tooLarge'});
  });
});
