import { PhotoAccessDenied } from './photoErrors';

// expo-image-picker's web build always reports access, and hangs when the browser refuses it.
export function chooseFromLibrary(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<string | null>((resolve, reject) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    try {
      input.showPicker();
    } catch {
      reject(new PhotoAccessDenied());
    }
  }).finally(() => input.remove());
}

export const openPhotoSettings: (() => Promise<void>) | null = null;
