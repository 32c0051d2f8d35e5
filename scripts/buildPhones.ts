import { runExpo } from './expo';

const OUTPUT = '.cache/phones';

// These bundles only prove that both phones' code resolves and compiles, so any address will do.
runExpo(
  ['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', OUTPUT],
  { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || 'https://coach.example.com' },
);
