import sharp from 'sharp';

const WIDTH_PX = 800;
const HEIGHT_PX = 600;
const GOLDEN_ANGLE_DEGREES = 137.5;

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Spreads copies of `shape` evenly over a disc. */
function scatterShape(count: number, radius: number, shape: string): string {
  return repeatShape(count, index => {
    const distance = radius * Math.sqrt((index + 0.3) / count);
    return `<g transform="rotate(${index * GOLDEN_ANGLE_DEGREES + count * 31}) translate(${distance}) rotate(${index * 53})">${shape}</g>`;
  });
}

/** A plate on a checked cloth, seen from above. */
function drawDish(clothColor: string, food: string): string {
  const checks = repeatShape(
    8,
    index =>
      `<rect x="${index * 100}" width="50" height="600"/><rect y="${index * 100}" width="800" height="50"/>`,
  );
  return `<rect width="800" height="600" fill="${clothColor}"/>
    <g fill="#fff" fill-opacity=".25">${checks}</g>
    <g transform="translate(400 300)">
      <circle cx="8" cy="12" r="245" opacity=".1"/><circle r="245" fill="#fff"/>
      <circle r="222" fill="none" stroke="${clothColor}" stroke-width="6"/>${food}
    </g>`;
}

function drawRice(riceColor: string, grainColor: string): string {
  return `<circle r="190" fill="${riceColor}"/>
    ${scatterShape(260, 180, `<ellipse rx="10" ry="3.5" fill="${grainColor}"/>`)}
    ${scatterShape(17, 165, '<circle r="8" fill="#4c9a4a"/>')}
    ${scatterShape(5, 130, '<ellipse rx="42" ry="27" fill="#f2b63d" stroke="#8a4b1c" stroke-width="7"/>')}`;
}

function drawPark(skyColor: string, leafColor: string): string {
  const trees = repeatShape(
    5,
    index => `<g transform="translate(${70 + index * 165} ${270 + (index % 2) * 35})">
      <rect x="-9" width="18" height="125" rx="6" fill="#7a5236"/>
      <g fill="${leafColor}"><circle cy="-25" r="52"/><circle cx="-34" cy="12" r="40"/><circle cx="34" cy="12" r="40"/></g>
    </g>`,
  );
  return `<rect width="800" height="600" fill="${skyColor}"/><circle cx="590" cy="110" r="56" fill="#ffd766"/>
    <path d="M0 370Q200 300 420 360T800 340V600H0Z" fill="#a5d69a"/>${trees}
    <path d="M0 460Q300 400 800 460V600H0Z" fill="#7cc07a"/>
    <path d="M290 480H500L560 565H230Z" fill="#e78276"/>
    <g fill="#fff"><ellipse cx="345" cy="525" rx="36" ry="14"/><ellipse cx="450" cy="515" rx="32" ry="12"/></g>`;
}

function drawSkyline(skyColor: string, wallColor: string): string {
  const buildings = repeatShape(8, index => {
    const windows = repeatShape(
      14,
      windowIndex =>
        `<rect x="${20 + (windowIndex % 2) * 34}" y="${22 + Math.floor(windowIndex / 2) * 46}" width="18" height="26" rx="3"
          fill="#ffe9a8" opacity="${(index + windowIndex) % 3 === 0 ? 0.25 : 1}"/>`,
    );
    return `<g transform="translate(${index * 100 + 4} ${170 + ((index * 83) % 170)})">
      <rect width="92" height="400" rx="5" fill="${wallColor}"/>${windows}</g>`;
  });
  const ripples = repeatShape(
    7,
    index =>
      `<rect x="${index * 115}" y="${525 + (index % 3) * 20}" width="70" height="6" rx="3" fill="${skyColor}"/>`,
  );
  return `<rect width="800" height="600" fill="${skyColor}"/><circle cx="380" cy="210" r="110" fill="#fff6dd"/>
    ${buildings}<rect y="500" width="800" height="100" fill="#6f9fc8"/>${ripples}`;
}

const PICTURES = {
  jollof: drawDish('#cfe8dc', drawRice('#d9532b', '#f08a4b')),
  biryani: drawDish('#e3dcf7', drawRice('#e8b445', '#fff3d0')),
  fritters: drawDish(
    '#f6ecc2',
    scatterShape(
      16,
      160,
      '<circle r="39" fill="#c9812f"/><circle cx="-7" r="25" fill="#e3a551"/>',
    ),
  ),
  dumplings: drawDish(
    '#f9dbe3',
    scatterShape(
      10,
      160,
      '<path d="M-52 20A52 52 0 0 1 52 20Q0 36-52 20ZM-22-26l6 18M0-32v20M22-26l-6 18" fill="#f7e6c2" stroke="#d2b47c" stroke-width="5" stroke-linejoin="round"/>',
    ),
  ),
  borscht: drawDish(
    '#d5e6f7',
    `<circle r="195" fill="#a8203c"/>${scatterShape(40, 175, '<rect width="24" height="7" rx="3" fill="#d4534f"/>')}
    <circle r="46" fill="#fffaf0"/>${scatterShape(22, 110, '<ellipse rx="9" ry="3" fill="#4c9a4a"/>')}`,
  ),
  arepas: drawDish(
    '#fde2c8',
    scatterShape(
      5,
      140,
      '<circle r="72" fill="#f3d27a" stroke="#dcae4c" stroke-width="6"/><path d="M-38-28h76M-48 0h96M-38 28h76" stroke="#b9772c" stroke-width="8" stroke-linecap="round"/>',
    ),
  ),
  park: drawPark('#d5e6f7', '#3f9160'),
  autumn: drawPark('#fde2c8', '#dd7f35'),
  sunset: drawSkyline('#fbc9a0', '#9c4f3f'),
  dusk: drawSkyline('#c9c0ee', '#3f4a78'),
};

export type PictureName = keyof typeof PICTURES;

export function drawPicture(name: PictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">${PICTURES[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
