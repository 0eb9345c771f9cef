import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFact } from '../../platform/fact';
import { newVersion } from '../../platform/shell';
import { Banner } from '../../ui/feedback/banner';
import { NoticeStrip } from '../../ui/feedback/notice-strip';

/** Updating reloads the page, so this belongs only on a screen that no form can be open under or over. */
export function NewVersionNotice(): ReactNode {
  const { t } = useTranslation();
  const version = useFact(newVersion);
  if (!version) return null;
  return (
    <NoticeStrip>
      <Banner
        icon={CircleArrowUp}
        message={t('install.newVersion.message')}
        action={{ label: t('install.newVersion.start'), onPress: version.start }}
      />
    </NoticeStrip>
  );
}
