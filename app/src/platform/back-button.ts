import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator, until the returned function is called. */
export function onBackButton(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
