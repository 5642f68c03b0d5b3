export const PORTRAIT_SIZE = {width: 1200, height: 1600};

const INK = '#1b1722';

const PALETTES = [
  {wall: '#d9d0ff', skin: '#f0c3a0', hair: '#2b2024', shirt: '#3f4f8f'},
  {wall: '#c8ecdc', skin: '#a96f4c', hair: '#17131a', shirt: '#d9a441'},
  {wall: '#ffe2b8', skin: '#f6d5bd', hair: '#9a4f26', shirt: '#2f7567'},
] as const;

/** Draws a head and shoulders. Consecutive values of `variantIndex` differ in color. */
export function drawPortrait(
  context: OffscreenCanvasRenderingContext2D,
  variantIndex: number,
): void {
  const {wall, skin, hair, shirt} =
    PALETTES[variantIndex % PALETTES.length] ?? PALETTES[0];
  const fillPathsWithColors = [
    ['M0 0H1200V1600H0Z', wall],
    [
      'M130 1600C130 1270 260 1170 490 1110H710C940 1170 1070 1270 1070 1600Z',
      shirt,
    ],
    ['M495 940V1110C530 1220 670 1220 705 1110V940Z', skin],
    [
      'M385 690C310 650 310 820 400 820ZM815 690C890 650 890 820 800 820Z',
      skin,
    ],
    [
      'M375 660C375 370 825 370 825 660C825 900 730 1020 600 1020S375 900 375 660Z',
      skin,
    ],
    [
      'M375 720C290 500 390 370 510 360C640 290 930 390 825 720C805 640 780 580 735 535C650 590 530 590 450 565C410 600 390 650 375 720Z',
      hair,
    ],
    ['M490 715a18 22 0 1 0 36 0a18 22 0 1 0-36 0Z', INK],
    ['M674 715a18 22 0 1 0 36 0a18 22 0 1 0-36 0Z', INK],
  ] as const;
  for (const [path, color] of fillPathsWithColors) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }

  context.strokeStyle = INK;
  context.lineWidth = 11;
  context.lineCap = 'round';
  context.stroke(
    new Path2D(
      'M465 660Q505 635 550 652M650 652Q695 635 735 660M605 745Q640 820 590 825M525 880Q600 940 675 880',
    ),
  );
}
