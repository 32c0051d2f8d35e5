import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { PhotoAccessDenied } from './photoErrors';

/** The address of the picture that the member chose; null if they chose none. */
export async function chooseFromLibrary(): Promise<string | null> {
  // Android's picker hands over the one picture, so the app holds no permission to ask for.
  const isAllowed =
    Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
  if (!isAllowed) throw new PhotoAccessDenied();
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

/** Null where the app can't open them. */
export const openPhotoSettings: (() => Promise<void>) | null = () => Linking.openSettings();
