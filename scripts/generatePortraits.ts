import { mkdir } from 'node:fs/promises';
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'mobile/src/assets/portraits';
/** Three pixels for each point of the largest portrait on Welcome. */
const EDGE_PX = 384;

/** Open Peeps by Pablo Stanley, CC0. */
const PORTRAITS = [
  {
    head: 'longAfro',
    skin: '694d3d',
    clothing: 'e78276',
    background: 'ffe2c6',
  },
  { head: 'bun2', skin: 'edb98a', clothing: 'ffcf77', background: 'd5e6f7' },
  {
    head: 'longCurly',
    skin: 'ffdbb4',
    clothing: 'e279c7',
    background: 'ffe2c6',
  },
  { head: 'twists', skin: '694d3d', clothing: '8fa7df', background: 'f6ebc1' },
  { head: 'hijab', skin: 'edb98a', clothing: '9ddadb', background: 'cde8dc' },
] as const;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { head, skin, clothing, background } of PORTRAITS) {
  const avatar = createAvatar(openPeeps, {
    size: EDGE_PX,
    scale: 88,
    translateY: 7,
    head: [head],
    face: ['smile'],
    skinColor: [skin],
    clothingColor: [clothing],
    backgroundColor: [background],
    headContrastColor: ['4a312c'],
    accessoriesProbability: 0,
    facialHairProbability: 0,
    maskProbability: 0,
  });
  await sharp(Buffer.from(avatar.toString()))
    .png({ palette: true, colours: 32, dither: 0 })
    .toFile(`${OUTPUT_DIRECTORY}/${head}.png`);
}
