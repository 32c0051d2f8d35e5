import { Platform } from 'react-native';

/** Apple's sheet: a test says how the member answers it. */
export const appleSheet = jest.fn();

export default { isAvailableAsync: async () => Platform.OS === 'ios', requestAsync: appleSheet };
