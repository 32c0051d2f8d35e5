import { File } from 'expo-file-system';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** Opens the system's file picker. Null if it is closed without a choice. */
export async function pickFile(mimeType: string): Promise<PickedFile | null> {
  const picked = await File.pickFileAsync({ mimeTypes: mimeType });
  return picked.canceled ? null : picked.result;
}
