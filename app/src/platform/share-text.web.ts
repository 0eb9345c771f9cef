export { setStringAsync as shareText } from 'expo-clipboard';

/** Most desktop browsers have no share sheet. */
export const TEXT_SHARING: 'share' | 'copy' = 'copy';
