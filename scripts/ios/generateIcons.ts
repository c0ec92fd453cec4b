import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { appIconBackgrounds } from './appIcons';
import { iosDirectory, rootDirectory } from './paths';

const APP_ICON_PIXELS = 1024;
const THUMBNAIL_PIXELS = 216;
const SPLASH_LOGO_POINTS = 120;
/** Equals `CrestCache.pointSize`: ActivityKit refuses an image that is larger than its presentation. */
const CREST_POINTS = 36;

const appCatalog = path.join(iosDirectory, 'Redcrest/Images.xcassets');
const extensionCatalog = path.join(iosDirectory, 'GameActivity/Images.xcassets');

async function writePng(image: Sharp, pixelSize: number, filePath: string) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.clone().resize(pixelSize).png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAssetManifest(directory: string, images: object[]) {
  const manifest = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(path.join(directory, 'Contents.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

async function writeAppIcon(iconId: string, background: string, logo: string) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${background}
      <filter id="shadow"><feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.45"/></filter>
      <g transform="translate(17 16) scale(0.68)" filter="url(#shadow)">${logo}</g>
    </svg>`;
  // App Store Connect rejects an icon that has an alpha channel.
  const image = sharp(Buffer.from(svg)).removeAlpha();
  const directory = path.join(appCatalog, `${iconId}.appiconset`);
  await writePng(image, APP_ICON_PIXELS, path.join(directory, 'icon.png'));
  await writeAssetManifest(directory, [
    {
      filename: 'icon.png',
      idiom: 'universal',
      platform: 'ios',
      size: `${APP_ICON_PIXELS}x${APP_ICON_PIXELS}`,
    },
  ]);
  await writePng(image, THUMBNAIL_PIXELS, path.join(rootDirectory, `src/assets/appIcons/${iconId}.png`));
}

async function writeLogoImageSet(catalog: string, pointSize: number, logo: string) {
  const directory = path.join(catalog, 'Logo.imageset');
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writePng(sharp(Buffer.from(logo)), pointSize * scale, path.join(directory, filename));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetManifest(directory, images);
}

async function generateIcons() {
  const logo = await readFile(path.join(rootDirectory, 'src/assets/logo.svg'), 'utf8');
  for (const [iconId, background] of Object.entries(appIconBackgrounds)) {
    await writeAppIcon(iconId, background, logo);
  }
  await writeLogoImageSet(appCatalog, SPLASH_LOGO_POINTS, logo);
  await writeLogoImageSet(extensionCatalog, CREST_POINTS, logo);
}

void generateIcons();
