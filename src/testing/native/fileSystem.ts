import { Platform } from 'react-native';
import * as inMemory from '../../../node_modules/expo-file-system/mocks/FileSystem';
import { network } from './netInfo';

async function downloadFileAsync(url: string, to: inMemory.FileSystemFile, options: RequestInit) {
  // Android writes straight into the target, so a failure leaves a part of it behind.
  if (Platform.OS === 'android') to.write('');
  if (!network.isConnected) throw new Error('Unable to download a file: the network is down');
  const reply = await fetch(url, { headers: options.headers });
  const colon = Platform.OS === 'android' ? ':' : '';
  if (!reply.ok) {
    throw new Error(`Unable to download a file: response has status${colon} ${reply.status}`);
  }
  to.write(new Uint8Array(await reply.arrayBuffer()));
  return to.uri;
}

/** Expo's own in-memory file system, with downloads that really fetch. */
export default { ...inMemory, downloadFileAsync };
