/** Renders each recipe's `artwork`, three Noto emoji, to images/<id>.png beside the recipes. */
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons as noto } from '@iconify-json/noto';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

const RECIPES_DIRECTORY = path.join(__dirname, '../server/src/lovage/content/recipes');
const OUTPUT_DIRECTORY = path.join(RECIPES_DIRECTORY, 'images');

// Lengths are in points.
const IMAGE_WIDTH = 358;
const IMAGE_HEIGHT = 120;
const CENTER_ICON_SIZE = 92;
const SIDE_ICON_SIZE = 44;
const SIDE_ICON_OFFSET = 90;
const PIXEL_RATIO = 3;

const iconNameSchema = z.string().refine((name) => name in noto.icons, {
  error: (issue) => `@iconify-json/noto has no icon named ${issue.input}`,
});
const recipeSchema = z.object({
  artwork: z.object({ left: iconNameSchema, center: iconNameSchema, right: iconNameSchema }),
});

type Artwork = z.infer<typeof recipeSchema>['artwork'];

function readArtwork(recipePath: string): Artwork {
  const result = recipeSchema.safeParse(parseYaml(readFileSync(recipePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${recipePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data.artwork;
}

function buildIconElement(iconName: string, size: number, offsetX: number): string {
  const x = (IMAGE_WIDTH - size) / 2 + offsetX;
  const y = (IMAGE_HEIGHT - size) / 2;
  const viewBox = `0 0 ${noto.width} ${noto.height}`;
  const body = noto.icons[iconName]?.body;
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="${viewBox}">${body}</svg>`;
}

function buildSvg({ left, center, right }: Artwork): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">
    ${buildIconElement(left, SIDE_ICON_SIZE, -SIDE_ICON_OFFSET)}
    ${buildIconElement(center, CENTER_ICON_SIZE, 0)}
    ${buildIconElement(right, SIDE_ICON_SIZE, SIDE_ICON_OFFSET)}
  </svg>`;
}

function renderPng(svg: string): Promise<Buffer> {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: PIXEL_RATIO },
    font: { loadSystemFonts: false },
  });
  // An indexed PNG is about a third of the size of resvg's 32-bit output.
  return sharp(renderer.render().asPng()).png({ palette: true, compressionLevel: 9 }).toBuffer();
}

async function renderRecipeArtwork(): Promise<void> {
  // Validate every recipe before the existing images are removed.
  const recipes = readdirSync(RECIPES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.yaml'))
    .map((relativePath) => ({
      id: path.basename(relativePath, '.yaml'),
      artwork: readArtwork(path.join(RECIPES_DIRECTORY, relativePath)),
    }));

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  for (const { id, artwork } of recipes) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${id}.png`), await renderPng(buildSvg(artwork)));
  }
  console.log(`Rendered ${recipes.length} images to ${OUTPUT_DIRECTORY}`);
}

void renderRecipeArtwork();
