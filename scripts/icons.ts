import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {DARK} from '../config/theme';

const SOURCE = 'assets/images/icon.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Playsprig/Images.xcassets';

/** The drawing's width, and the middle of it that a finished icon shows. */
const CANVAS = 108;
const FACE = 72;

/** Android 12 draws its own launch screen's picture at this width. */
const LAUNCH_LOGO = 288;
const LEGACY_ICON = 48;

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Style sheets that pick and recolor the drawing's layers. */
const GROUND = '#sprig {display: none}';
const SPRIG = '#ground {display: none}';
const SILHOUETTE = '#ground, #pin {display: none} path {color: #fff}';
const groundedOn = (color: string) => `#ground {fill: ${color}}`;

function canvas(pixels: number, stylesheet?: string) {
  const density = (72 * pixels) / CANVAS; // In dots per inch.
  return sharp(SOURCE, {density, svg: {stylesheet}}).resize(pixels);
}

function face(pixels: number, stylesheet?: string) {
  const whole = (pixels * CANVAS) / FACE;
  const margin = (whole - pixels) / 2;
  return canvas(whole, stylesheet).extract({
    left: margin,
    top: margin,
    width: pixels,
    height: pixels,
  });
}

/** Android 7 masks nothing, so its icons come ready cut. */
function cutFace(pixels: number, radius: string) {
  const shape = `<svg width="${pixels}" height="${pixels}">
    <rect x="4%" y="4%" width="92%" height="92%" rx="${radius}"/>
  </svg>`;
  return face(pixels).composite([
    {input: Buffer.from(shape), blend: 'dest-in'},
  ]);
}

function androidPictures([density, scale]: [string, number]) {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  const logo = `${ANDROID}/drawable-${density}/launch_logo`;
  return Object.entries({
    [icon]: cutFace(LEGACY_ICON * scale, '20%'),
    [`${icon}_round`]: cutFace(LEGACY_ICON * scale, '46%'),
    [`${icon}_background`]: canvas(CANVAS * scale, GROUND),
    [`${icon}_foreground`]: canvas(CANVAS * scale, SPRIG),
    [`${icon}_monochrome`]: canvas(CANVAS * scale, SILHOUETTE),
    [logo]: canvas(LAUNCH_LOGO * scale, SPRIG),
  });
}

function iosPictures() {
  const icon = `${IOS}/AppIcon.appiconset/icon`;
  const logo = `${IOS}/LaunchLogo.imageset/logo`;
  // The App Store refuses an icon with an alpha channel.
  const opaque = (stylesheet?: string) => face(1024, stylesheet).removeAlpha();
  return Object.entries({
    [icon]: opaque(),
    [`${icon}-dark`]: opaque(groundedOn(DARK.page)),
    [`${icon}-tinted`]: opaque(groundedOn('#000')).grayscale(),
    [`${logo}@2x`]: canvas(LAUNCH_LOGO * 2, SPRIG),
    [`${logo}@3x`]: canvas(LAUNCH_LOGO * 3, SPRIG),
  });
}

async function main() {
  const pictures: [string, Sharp][] = [
    ...Object.entries(DENSITIES).flatMap(androidPictures),
    ...iosPictures(),
    ['assets/images/play-store-icon', face(512)],
  ];
  for (const [name, picture] of pictures) {
    mkdirSync(dirname(name), {recursive: true});
    await picture.png({compressionLevel: 9}).toFile(`${name}.png`);
  }
  console.log(`Rendered ${pictures.length} pictures from ${SOURCE}.`);
}

main();
