import {createAvatar} from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';
import type {Person} from './names.js';

const PORTRAIT_SIDE_PX = 400;
const BACKGROUND_COLORS = ['d8ceff', 'c4e1ff', 'c6eedb', 'ffe0b2', 'ffd3da'];

const LONG_HAIR: notionists.Options['hair'] = [
  'variant02',
  'variant08',
  'variant10',
  'variant20',
  'variant23',
  'variant28',
  'variant36',
  'variant39',
  'variant41',
  'variant43',
  'variant47',
  'variant48',
  'variant57',
];
const SHORT_HAIR: notionists.Options['hair'] = [
  'variant01',
  'variant05',
  'variant06',
  'variant07',
  'variant13',
  'variant15',
  'variant19',
  'variant22',
  'variant25',
  'variant31',
  'variant33',
  'variant54',
  'variant55',
];
const SMILING_LIPS: notionists.Options['lips'] = [
  'variant03',
  'variant14',
  'variant17',
  'variant22',
  'variant23',
  'variant25',
  'variant30',
];

/** Draws a JPEG from the CC0 Notionists artwork. The same name gives the same picture. */
export function renderPortrait(person: Person): Promise<Buffer> {
  const svg = createAvatar(notionists, {
    seed: `${person.firstName} ${person.lastName}`,
    size: PORTRAIT_SIDE_PX,
    scale: 135,
    translateY: 4,
    backgroundColor: BACKGROUND_COLORS,
    hair: person.isFemale ? LONG_HAIR : SHORT_HAIR,
    lips: SMILING_LIPS,
    beardProbability: person.isFemale ? 0 : 25,
    glasses: ['variant03', 'variant11'],
    glassesProbability: 15,
    gestureProbability: 0,
    bodyIconProbability: 0,
  }).toString();
  return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
