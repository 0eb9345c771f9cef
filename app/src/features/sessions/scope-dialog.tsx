import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';

export type Scope = 'one' | 'following';

interface Props {
  action: 'edit' | 'delete';
  /** A change to how a class repeats cannot be made to one session. */
  onlyFollowing?: boolean;
  onChoose(scope: Scope): void;
  onClose(): void;
}

export function ScopeDialog({ action, onlyFollowing, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  function choose(scope: Scope): void {
    onClose();
    onChoose(scope);
  }
  return (
    <Dialog
      title={t(`series.scope.${action}`)}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <Section note={t(`series.scope.${action}Note`)}>
        {!onlyFollowing && <ListRow icon={CalendarDays} title={t('series.scope.one')} onPress={() => choose('one')} />}
        <ListRow icon={Repeat} title={t('series.scope.following')} onPress={() => choose('following')} />
      </Section>
    </Dialog>
  );
}
