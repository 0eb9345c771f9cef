import { Share } from 'react-native';

/** What `shareText` does here, for the button that calls it. */
export const TEXT_SHARING: 'share' | 'copy' = 'share';

/** True if the text went somewhere. */
export const shareText = async (message: string): Promise<boolean> =>
  (await Share.share({ message })).action === Share.sharedAction;
