import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from '#domain';
import { PhotoUnreadable } from './photoErrors';
import { chooseFromLibrary } from './photoLibrary';

/** A JPEG as a `data:` address, which can be shown, stored and uploaded on every platform. */
export type LocalPhoto = string;

const QUALITIES = [0.85, 0.6, 0.3];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function shrink(uri: string): Promise<LocalPhoto> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > PHOTO_MAX_PIXELS) {
    editor.resize(width > height ? { width: PHOTO_MAX_PIXELS } : { height: PHOTO_MAX_PIXELS });
  }
  const image = await editor.renderAsync();
  for (const compress of QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length * BYTES_PER_BASE64_CHARACTER <= PHOTO_MAX_BYTES) {
      return `data:image/jpeg;base64,${base64}`;
    }
  }
  throw new PhotoUnreadable();
}

/** Lets the member choose a picture, and brings it within the upload limits. */
export async function pickPhoto(): Promise<LocalPhoto | null> {
  const uri = await chooseFromLibrary();
  if (!uri) return null;
  return shrink(uri).catch(() => Promise.reject(new PhotoUnreadable()));
}
