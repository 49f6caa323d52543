import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { artwork } from './icons/artwork';
import { MOBILE_DIRECTORY } from './native/paths';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Homefolk/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: artwork.roundedTile },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    svg: artwork.adaptiveForeground,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    svg: artwork.adaptiveMonochrome,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    svg: artwork.notification,
  },
];

const IOS_SCALES = [2, 3];
const IOS_APP_ICON_SIZE_PX = 1024;
const IOS_LAUNCH_ICON_SIZE_PT = 112;

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, sizeDp, svg } of ANDROID_ICONS) {
    await writePng(
      renderSvg(svg, sizeDp * scale),
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    );
  }
}

// App Store Connect rejects an icon that has an alpha channel.
await writePng(
  renderSvg(artwork.squareTile, IOS_APP_ICON_SIZE_PX).removeAlpha(),
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
);
for (const scale of IOS_SCALES) {
  await writePng(
    renderSvg(artwork.roundedTile, IOS_LAUNCH_ICON_SIZE_PT * scale),
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
  );
}
