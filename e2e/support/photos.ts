import path from 'node:path';

import { icons } from '@iconify-json/noto';
import sharp, { type Sharp } from 'sharp';

const SAMPLE_MENU_PATH = path.join(__dirname, '../../dev/assets/sample-menu.jpg');
const BLUR_SIGMA = 12;
const PHOTO_SIZE = { width: 900, height: 1200 };

async function encodeDataUri(image: Sharp): Promise<string> {
  return `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString('base64')}`;
}

export function renderBlurredMenu(): Promise<string> {
  return encodeDataUri(sharp(SAMPLE_MENU_PATH).blur(BLUR_SIGMA));
}

/** Draws a plate of curry and rice on a table. */
export function renderPlatePhoto(): Promise<string> {
  const { width, height } = PHOTO_SIZE;
  const drawing = icons.icons['curry-rice']?.body;
  const svg = `<svg width="${width}" height="${height}" viewBox="-11 -36 150 200">${drawing}</svg>`;
  return encodeDataUri(sharp(Buffer.from(svg)).flatten({ background: '#a9825a' }));
}
