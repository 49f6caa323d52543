import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';
import type { MemberRow } from './memberRows';

const PORTRAIT_SIZE_PX = 512;
const GREY_HAIR_MIN_AGE = 50;

const BACKGROUND_COLORS = [
  'fde2c8',
  'cfe8dc',
  'e3dcf7',
  'd5e6f7',
  'f9dbe3',
  'f6ecc2',
];
const CLOTHING_COLORS = [
  'e78276',
  'ffcf77',
  '78e185',
  '9ddadb',
  '8fa7df',
  'e279c7',
];

const SKIN_PALETTES = [
  {
    countries: ['NG', 'GH', 'KE', 'SN', 'ER', 'ET'],
    colors: ['694d3d', '8a5a3c', 'ae5d29'],
  },
  {
    countries: ['BD', 'IN', 'PK', 'PH', 'MX', 'BR', 'VE', 'CO'],
    colors: ['b9774a', 'd08b5b', 'e0a477'],
  },
];
const DEFAULT_SKIN_COLORS = ['edb98a', 'f5cba0', 'ffdbb4'];

/** Draws `member` in Open Peeps by Pablo Stanley (CC0). Each `photoIndex` has other colours. */
export function drawPortrait(
  member: MemberRow,
  photoIndex = 0,
): Promise<Buffer> {
  const palette = SKIN_PALETTES.find(({ countries }) =>
    countries.includes(member.homeCountry),
  );
  const pickColor = (colors: string[], offset: number) => {
    const index = (offset + photoIndex) % colors.length;
    return colors.slice(index, index + 1);
  };
  const svg = createAvatar(openPeeps, {
    seed: member.name,
    size: PORTRAIT_SIZE_PX,
    head: [member.head],
    face: photoIndex === 0 ? ['smile', 'smile', 'smile', 'calm'] : ['calm'],
    facialHair: ['chin', 'full', 'goatee1'],
    facialHairProbability: member.portraitExtras.includes('beard') ? 100 : 0,
    accessories: ['glasses', 'glasses2', 'glasses4'],
    accessoriesProbability: member.portraitExtras.includes('glasses') ? 100 : 0,
    maskProbability: 0,
    skinColor: palette?.colors ?? DEFAULT_SKIN_COLORS,
    headContrastColor:
      member.age >= GREY_HAIR_MIN_AGE
        ? ['c9c5c1']
        : ['2c1b18', '4a312c', '724133'],
    backgroundColor: pickColor(
      BACKGROUND_COLORS,
      member.age + member.bio.length,
    ),
    clothingColor: pickColor(CLOTHING_COLORS, member.age + 1),
  }).toString();
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
