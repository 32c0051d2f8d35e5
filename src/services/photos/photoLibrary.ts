import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoAccessDenied } from './photoErrors';

/** The address of the picture that the member chose; null if they chose none. */
export async function chooseFromLibrary(): Promise<string | null> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new PhotoAccessDenied();
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

/** Null where the app can't open them. */
export const openPhotoSettings: (() => Promise<void>) | null = () => Linking.openSettings();
