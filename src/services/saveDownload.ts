import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { API_URL } from './api/client';
import { downloadToFile } from './downloadToFile';

const FOLDER = 'shared';

/** The app that is given a file may read it after the share sheet has closed, so it stays until this. */
export function forgetSavedDownloads(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

/** Offers a zip from the API through the share sheet, from which the member can keep or send it. */
export async function saveZipDownload(route: string, name: string): Promise<void> {
  forgetSavedDownloads();
  const file = await downloadToFile(API_URL + route, new File(Paths.cache, FOLDER, name));
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
