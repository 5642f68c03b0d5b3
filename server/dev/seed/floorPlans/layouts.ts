/** Coordinates are in the units of a drawing of DRAWING_WIDTH by DRAWING_HEIGHT. */
export const DRAWING_WIDTH = 600;
export const DRAWING_HEIGHT = 500;

export type Room = [
  name: string,
  x: number,
  y: number,
  width: number,
  height: number,
];
type Position = [x: number, y: number];

export type Layout = {
  siteId: string;
  name: string;
  rooms: Room[];
  doors: Record<string, Position>;
  cameras: Record<string, Position>;
};

export const LAYOUTS: Layout[] = [
  {
    siteId: 'office',
    name: 'Floor 1',
    rooms: [
      ['Mail room', 0, 0, 190, 180],
      ['Records archive', 190, 0, 220, 180],
      ['Bike storage', 410, 0, 190, 180],
      ['Stairwell A', 0, 280, 160, 220],
      ['Lobby', 160, 280, 250, 220],
      ['Cafeteria', 410, 280, 190, 220],
    ],
    doors: {
      d4: [95, 180],
      d10: [300, 180],
      d16: [505, 180],
      d2: [600, 230],
      d7: [80, 280],
      d3: [470, 280],
      d1: [285, 500],
    },
    cameras: {'lobby-camera': [208, 328], 'staff-entrance-camera': [560, 325]},
  },
  {
    siteId: 'office',
    name: 'Floor 2',
    rooms: [
      ['Boardroom', 0, 0, 160, 180],
      ['Executive', 160, 0, 140, 180],
      ['Finance', 300, 0, 130, 180],
      ['Server room', 430, 0, 170, 180],
      ['Stairwell B', 0, 280, 150, 220],
      ['Meetings', 150, 280, 140, 220],
      ['Sales', 290, 280, 150, 220],
      ['Lab', 440, 280, 160, 130],
      ['Network', 440, 410, 160, 90],
    ],
    doors: {
      d15: [80, 180],
      d14: [230, 180],
      d13: [365, 180],
      d12: [515, 180],
      d8: [75, 280],
      d5: [220, 280],
      d6: [365, 280],
      d9: [520, 280],
      d11: [440, 455],
    },
    cameras: {'server-room-camera': [558, 42], 'stairwell-camera': [44, 456]},
  },
  {
    siteId: 'warehouse',
    name: 'Warehouse',
    rooms: [
      ['Cold store', 0, 0, 240, 160],
      ['Tool cage', 240, 0, 170, 160],
      ['Break room', 410, 0, 190, 160],
      ['Storage hall', 0, 160, 600, 200],
      ['Dispatch', 0, 360, 170, 140],
      ['Loading bay', 170, 360, 250, 140],
      ['Parking', 420, 360, 180, 140],
    ],
    doors: {
      d22: [120, 160],
      d23: [325, 160],
      d24: [505, 160],
      d20: [0, 260],
      d21: [85, 360],
      d18: [295, 500],
      d19: [510, 500],
    },
    cameras: {'dock-camera': [215, 318], 'parking-camera': [555, 318]},
  },
];
