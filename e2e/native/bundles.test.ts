import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, runExpo } from './project';

const outputDirectory = createTemporaryDirectory();
// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags]);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle has the native services and no module from dev/`, () => {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8'));

    assert.ok(sources.includes('/src/services/nativeServices.ts'));
    assert.deepEqual(
      sources.filter((path) => path.startsWith('/dev/')),
      [],
    );
  });
}
