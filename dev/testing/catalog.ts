import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { FoodCatalog } from '@/api/generated';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/lovage');
const INPUT_DIRECTORIES = ['foods', 'content/foods', 'content/dishes'];
const MAX_CATALOG_BYTES = 16 * 1024 * 1024;

/** Returns the catalog that the server serves. It is exported again when its inputs change. */
export function loadTestCatalog(): FoodCatalog {
  const cachePath = path.join(CACHE_DIRECTORY, `catalog-${hashInputs()}.json`);
  if (!fs.existsSync(cachePath)) exportCatalog(cachePath);
  return JSON.parse(fs.readFileSync(cachePath, 'utf8')) as FoodCatalog;
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const name of INPUT_DIRECTORIES) {
    const directory = path.join(SERVER_DIRECTORY, 'src/lovage', name);
    const files = fs.readdirSync(directory, { recursive: true, encoding: 'utf8' });
    for (const file of files.filter((file) => /\.(py|yaml)$/.test(file)).sort()) {
      hash.update(fs.readFileSync(path.join(directory, file)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

function exportCatalog(outputPath: string): void {
  const body = execFileSync('poetry', ['run', 'python', '-m', 'dev.export_catalog'], {
    cwd: SERVER_DIRECTORY,
    maxBuffer: MAX_CATALOG_BYTES,
  });
  // The rename is atomic, so a parallel Jest worker never reads a partial file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, body);
  fs.renameSync(temporaryPath, outputPath);
}
