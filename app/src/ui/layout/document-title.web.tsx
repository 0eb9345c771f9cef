import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function DocumentTitle({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      document.title = title === t('common.appName') ? title : t('common.pageTitle', { title });
    }, [t, title]),
  );
  return null;
}
