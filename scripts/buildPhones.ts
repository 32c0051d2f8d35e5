import { runExpo } from './expo';

const PHONES = ['--platform', 'ios', '--platform', 'android'];

// Only a check, so unminified. Without bytecode, as Hermes's compiler has no build for Linux on Arm.
runExpo(['export', ...PHONES, '--no-bytecode', '--no-minify', '--output-dir', '.cache/phones']);
