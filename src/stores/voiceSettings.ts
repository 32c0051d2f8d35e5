import { create } from 'zustand';
import type { Folder } from '@/services/storage/folder';

/** Kept on the device, since they depend on it and on where it is used. */
export interface VoiceChoices {
  speaks: boolean;
  vibrates: boolean;
  /** Android only, where it costs the member their music. */
  speaksWithScreenOff: boolean;
}

const STORED_NAME = 'voice';
const DEFAULTS: VoiceChoices = { speaks: true, vibrates: true, speaksWithScreenOff: false };

export const useVoiceStore = create<VoiceChoices>(() => DEFAULTS);

let folder: Folder | null = null;

export async function openVoiceSettings(accountFolder: Folder): Promise<void> {
  folder = accountFolder;
  useVoiceStore.setState({ ...DEFAULTS, ...(await folder.read<VoiceChoices>(STORED_NAME)) });
}

export async function chooseVoice(choices: Partial<VoiceChoices>): Promise<void> {
  useVoiceStore.setState(choices);
  await folder?.write(STORED_NAME, useVoiceStore.getState());
}
