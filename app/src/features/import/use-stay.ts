import { usePreventRemove } from 'expo-router/react-navigation';
import { useToast } from '../../ui/feedback/toast';
import { useBrowserGuard } from '../../ui/forms/use-browser-guard';

/** Holds the screen while a long write runs: every other screen would wait blank, and its outcome would go unseen. */
export function useStay(isBusy: boolean, reason: string): void {
  const toast = useToast();
  usePreventRemove(isBusy, () => toast(reason));
  useBrowserGuard(isBusy, async () => {
    toast(reason);
    return false;
  });
}
