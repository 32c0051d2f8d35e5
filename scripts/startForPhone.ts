import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { runExpo } from './expo';

const address =
  process.env.LAN_ADDRESS ||
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!address) {
  console.error('This computer is on no network that a phone could reach. Set LAN_ADDRESS.');
  process.exit(1);
}

const port = process.env.PORT || '3000';
const serverUrl = `http://${address}:${port}`;
const server = spawn(process.execPath, ['--import', 'tsx', 'scripts/command.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: address, PORT: port },
});
// A server that can't start has said why.
server.on('exit', (status) => process.exit(status ?? 1));
process.on('exit', () => server.kill());

async function untilServerAnswers(): Promise<void> {
  const answers = (): Promise<boolean> =>
    fetch(`${serverUrl}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) await pause(250);
}

void untilServerAnswers().then(() => {
  console.log(`Scan the code below with Expo Go, or open ${serverUrl} in the phone's browser.`);
  runExpo(['start', '--go', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });
  process.exit(0);
});
