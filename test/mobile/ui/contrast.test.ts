import {
  darkColors,
  lightColors,
  MEMBER_COLORS,
  TONES,
} from '../../../mobile/src/theme';

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['ink', 'inkSoft', 'brand', 'alert', 'gold'].flatMap(foreground =>
    ['canvas', 'card', 'brandWash', 'goldWash'].map(background => ({
      foreground,
      background,
    })),
  ),
  ...Object.values(TONES),
  { foreground: 'onBrand', background: 'brand' },
  { foreground: 'onBrand', background: 'brandInset' },
  { foreground: 'onBrand', background: 'inkSoft' },
  { foreground: 'onAlert', background: 'alert' },
  { foreground: 'canvas', background: 'ink' },
  { foreground: 'onMedia', background: 'videoPoster' },
  { foreground: 'onMedia', background: 'mediaCanvas' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (scheme, colors) => {
  it('gives every text pair 4.5:1', () => {
    expect(
      TEXT_PAIRS.filter(
        pair =>
          getContrast(colors[pair.foreground], colors[pair.background]) < 4.5,
      ),
    ).toEqual([]);
  });

  it.each(['canvas', 'card'])(
    'gives a control outline 3:1 on %s',
    background => {
      expect(
        getContrast(colors.outline, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  it('gives initials 4.5:1 on every avatar colour', () => {
    expect(
      MEMBER_COLORS.filter(
        color => getContrast(colors.onMedia, color.light) < 4.5,
      ),
    ).toEqual([]);
  });

  it.each(['card', 'goldWash'])(
    'gives every sender name 4.5:1 on %s',
    background => {
      expect(
        MEMBER_COLORS.filter(
          color => getContrast(color[scheme], colors[background]) < 4.5,
        ),
      ).toEqual([]);
    },
  );
});
