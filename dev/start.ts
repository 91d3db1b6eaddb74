/** `npm run dev`: starts the API, then Expo. Arguments are passed on to `expo start`. */

import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const previewPort = process.env.RCT_METRO_PORT ?? '8081';

const api = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
api.on('error', (error) => {
  console.error(`cannot run poetry: ${error.message}`);
  process.exit(1);
});
api.on('exit', (exitCode) => process.exit(exitCode ?? 1));
process.on('exit', () => api.kill());
process.on('SIGTERM', () => process.exit());

function startExpo(): void {
  console.log(`App: http://localhost:${previewPort} in a browser, or the QR code on a phone`);
  console.log('Demo logins: dev/demo-accounts.json');
  const expoArguments = ['start', 'dev', '--dev-client', '--port', previewPort];
  const expo = spawn('expo', [...expoArguments, ...process.argv.slice(2)], { stdio: 'inherit' });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => expo.kill());
}

createInterface(api.stdout).on('line', (line) => {
  console.log(line);
  if (line.startsWith('API:')) startExpo();
});
