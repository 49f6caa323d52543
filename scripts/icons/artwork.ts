/**
 * The mark is a house that is also a speech bubble, with two people in it. It is drawn on
 * Android's 108-unit adaptive icon canvas, inside the central safe circle of diameter 66.
 */
const CANVAS_SIZE = 108;
const CANVAS_CENTER = CANVAS_SIZE / 2;

const GREEN = '#1F7A52';
const WARM_WHITE = '#FAFAF8';
const AMBER = '#E8960C';

const HOUSE_PATH =
  'M50.3 29.4Q54 26.4 57.7 29.4L75 43.4Q77.5 45.4 77.5 48.6V66.5Q77.5 73.5 70.5 73.5H49' +
  'L40.6 80.3Q38 82.2 38 79V73.5H37.5Q30.5 73.5 30.5 66.5V48.6Q30.5 45.4 33 43.4Z';

interface MarkColors {
  house: string;
  frontPerson: string;
  rearPerson: string;
}

function drawMark({ house, frontPerson, rearPerson }: MarkColors): string {
  return `
    <path d="${HOUSE_PATH}" fill="${house}"/>
    <g fill="${rearPerson}">
      <circle cx="61.8" cy="51.2" r="4.4"/>
      <path d="M53.6 66a8.2 8.2 0 0 1 16.4 0q0 1-1 1H53.6Z"/>
    </g>
    <path d="M38 66a9.7 9.7 0 0 1 19.4 0v1H38Z" fill="${house}" stroke="${house}" stroke-width="3.4"/>
    <g fill="${frontPerson}">
      <circle cx="47.7" cy="49" r="5.2"/>
      <path d="M38 66a9.7 9.7 0 0 1 19.4 0q0 1-1 1H39q-1 0-1-1Z"/>
    </g>`;
}

const COLOR_MARK = drawMark({
  house: WARM_WHITE,
  frontPerson: GREEN,
  rearPerson: AMBER,
});

/** Android reads only the alpha channel of themed and notification icons. */
const SILHOUETTE_MARK = `
  <mask id="mark">${drawMark({ house: 'white', frontPerson: 'black', rearPerson: 'black' })}</mask>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="white" mask="url(#mark)"/>`;

/** Returns an SVG document that shows the central `visibleSize` units of the canvas. */
function createSvg(visibleSize: number, content: string): string {
  const origin = CANVAS_CENTER - visibleSize / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${origin} ${origin} ${visibleSize} ${visibleSize}">${content}</svg>`;
}

function createTileSvg(cornerRadius: number): string {
  const tileSize = 76;
  const origin = CANVAS_CENTER - tileSize / 2;
  const tile = `<rect x="${origin}" y="${origin}" width="${tileSize}" height="${tileSize}"
    rx="${cornerRadius}" fill="${GREEN}"/>`;
  return createSvg(tileSize, tile + COLOR_MARK);
}

export const artwork = {
  squareTile: createTileSvg(0),
  roundedTile: createTileSvg(17),
  adaptiveForeground: createSvg(CANVAS_SIZE, COLOR_MARK),
  adaptiveMonochrome: createSvg(CANVAS_SIZE, SILHOUETTE_MARK),
  notification: createSvg(58, SILHOUETTE_MARK),
};
