import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file through the share sheet, from which the member can keep or send it. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
