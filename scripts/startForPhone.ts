import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { runExpo } from './expo';

const address =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!address) {
  console.error('This computer is on no network that a phone could reach. Set LAN_ADDRESS.');
  process.exit(1);
}

const port = process.env.PORT ?? '3000';
const server = spawn(process.execPath, ['--import', 'tsx', 'scripts/command.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: '0.0.0.0', PORT: port },
});
process.on('exit', () => server.kill());

const serverUrl = `http://${address}:${port}`;
console.log(`Scan the code below with Expo Go, or open ${serverUrl} in the phone's browser.`);
runExpo(['start', '--go'], { EXPO_PUBLIC_API_URL: serverUrl });
process.exit(0);
