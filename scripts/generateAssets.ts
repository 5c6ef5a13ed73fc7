// Renders the app icons and the food illustrations into assets/. The results are committed.
import { readFileSync } from 'node:fs';

import { icons as notoIconSet } from '@iconify-json/noto';
import sharp from 'sharp';

import { colors } from '@/theme/colors';

/** Three times the largest size at which the app shows food. */
const ILLUSTRATION_PIXELS = 288;
/** High enough that a 128-unit view box is never scaled up. */
const SVG_DENSITY = 600;

const NOTO_ICON_NAMES = {
  bagel: 'bagel',
  baguette: 'baguette-bread',
  banana: 'banana',
  bowl: 'bowl-with-spoon',
  cakeSlice: 'shortcake',
  chocolate: 'chocolate-bar',
  cookie: 'cookie',
  croissant: 'croissant',
  cupcake: 'cupcake',
  doughnut: 'doughnut',
  pie: 'pie',
  pretzel: 'pretzel',
  salad: 'green-salad',
  sandwich: 'sandwich',
  waffle: 'waffle',
};
const OWN_ILLUSTRATIONS = ['roll', 'cheeseRoll'];

/** `markShare` is the mark's share of the image's width. Android masks the outer third. */
const APP_IMAGES = [
  { name: 'icon', pixels: 1024, markShare: 0.7, isOpaque: true },
  { name: 'adaptive-icon', pixels: 1024, markShare: 0.5, isOpaque: false },
  { name: 'splash-icon', pixels: 512, markShare: 1, isOpaque: false },
  { name: 'mark', pixels: 256, markShare: 1, isOpaque: false },
  { name: 'favicon', pixels: 64, markShare: 0.875, isOpaque: true },
];

function readSourceSvg(name: string): Buffer {
  return readFileSync(`assets/source/${name}.svg`);
}

function readNotoSvg(iconName: string): Buffer {
  const icon = notoIconSet.icons[iconName];
  if (!icon) throw new Error(`Noto has no icon named "${iconName}"`);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${icon.body}</svg>`,
  );
}

async function writeIllustration(name: string, svg: Buffer): Promise<void> {
  await sharp(svg, { density: SVG_DENSITY })
    .resize(ILLUSTRATION_PIXELS)
    .webp({ quality: 88 })
    .toFile(`assets/illustrations/${name}.webp`);
}

async function writeAppImage({
  name,
  pixels,
  markShare,
  isOpaque,
}: (typeof APP_IMAGES)[number]): Promise<void> {
  const mark = await sharp(readSourceSvg('mark'), { density: SVG_DENSITY })
    .resize(Math.round(pixels * markShare))
    .toBuffer();
  const background = isOpaque ? colors.card : colors.pageTransparent;
  const image = sharp({
    create: { width: pixels, height: pixels, channels: 4, background },
  }).composite([{ input: mark }]);
  // The App Store rejects an icon with an alpha channel.
  await (isOpaque ? image.removeAlpha() : image).png().toFile(`assets/${name}.png`);
}

void Promise.all([
  ...Object.entries(NOTO_ICON_NAMES).map(([name, iconName]) =>
    writeIllustration(name, readNotoSvg(iconName)),
  ),
  ...OWN_ILLUSTRATIONS.map((name) => writeIllustration(name, readSourceSvg(name))),
  ...APP_IMAGES.map(writeAppImage),
]);
