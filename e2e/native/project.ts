import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after } from 'node:test';

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'lovage-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runExpo(expoArguments: string[], cwd?: string): void {
  const env = { ...process.env, CI: 'true', EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  execFileSync(resolve('node_modules/.bin/expo'), expoArguments, { cwd, env });
}

/** Generates the iOS and Android projects in a copy of the app, and returns its directory. */
export function prebuildProjects(): string {
  const directory = createTemporaryDirectory();
  for (const path of ['app.config.js', 'assets', 'index.ts', 'package.json']) {
    cpSync(path, join(directory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
  return directory;
}
