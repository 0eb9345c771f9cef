import { feeMarkOf } from '@rollbook/core/dues/fee-marks';
import type { Standing } from '@rollbook/core/dues/standing';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons';
import { useStandingText } from '../balance';

interface Props {
  name: string;
  standing: Standing;
  onPress(): void;
}

/** Students look at the roll too, so the mark shows no sum, no money and no warning colour. */
export function FeeMarkButton({ name, standing, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const standingText = useStandingText();
  return (
    <IconButton
      label={t('dues.roll.mark', { name, standing: standingText(standing) })}
      icon={feeMarkOf(standing) === 'owes' ? Bookmark : Ticket}
      tone="muted"
      onPress={onPress}
    />
  );
}
