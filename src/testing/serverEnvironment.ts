import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';
import sharpLibrary from 'sharp';
import { type ServerProcess, startServerProcess } from '../../tools/testing/serverProcess';

declare global {
  var server: ServerProcess;
  /** Loaded out here, where it finds Node and not a phone. */
  var sharp: typeof sharpLibrary;
}

/** Starts the real server before a test file loads, since the app reads its address on import. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.sharp = sharpLibrary;
    this.global.server = await startServerProcess();
  }

  async teardown() {
    await this.global.server?.stop();
    await super.teardown();
  }
}
