import { runExpo } from './expo';

const PHONES = ['--platform', 'ios', '--platform', 'android'];

// Without bytecode, because Hermes's compiler has no build for Linux on Arm.
runExpo(['export', ...PHONES, '--no-bytecode', '--output-dir', '.cache/phones']);
