import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { focusScreen } from '../focus/focus.web';

/** Introduces the screen in front: by the page's title, and by moving the focus into it. */
export function DocumentTitle({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      document.title = title === t('common.appName') ? title : t('common.pageTitle', { title });
    }, [t, title]),
  );
  useFocusEffect(focusScreen);
  return null;
}
