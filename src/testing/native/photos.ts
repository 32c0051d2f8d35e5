import { Platform } from 'react-native';
import type { Sharp } from 'sharp';

export const photoLibrary = { isAllowed: true, chosen: null as Buffer | null };

export const picker = {
  // The Android build has its storage permissions removed, so asking is always refused.
  requestMediaLibraryPermissionsAsync: async () => ({
    granted: Platform.OS === 'ios' && photoLibrary.isAllowed,
  }),
  launchImageLibraryAsync: async () =>
    photoLibrary.chosen
      ? { canceled: false, assets: [{ uri: 'file:///chosen.jpg' }] }
      : { canceled: true, assets: null },
};

async function render(image: Sharp) {
  const { info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
  async function saveAsync({ compress }: { compress: number }) {
    const jpeg = await image
      .clone()
      .jpeg({ quality: compress * 100 })
      .toBuffer();
    return { base64: jpeg.toString('base64') };
  }
  return { width: info.width, height: info.height, saveAsync };
}

export const editor = {
  manipulate() {
    const image = sharp(photoLibrary.chosen);
    return { resize: (size: object) => image.resize(size), renderAsync: () => render(image) };
  },
};
