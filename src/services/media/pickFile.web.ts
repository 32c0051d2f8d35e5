import type { PickedFile } from './pickFile';

export function pickFile(mimeType: string): Promise<PickedFile | null> {
  const input = document.createElement('input');
  document.body.append(Object.assign(input, { type: 'file', accept: mimeType, hidden: true }));
  return new Promise<PickedFile | null>((resolve) => {
    input.oncancel = input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}
