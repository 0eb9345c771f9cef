import type { ImportResult } from '@rollbook/client/import/run';
import type { Sheet } from '@rollbook/core/import/sheet';
import { useLocalSearchParams, useRouter } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { BadRows } from './bad-rows';
import type { ImportParams } from './params';
import { Progress } from './progress';
import { Totals } from './totals';
import { useStay } from './use-stay';

interface Props {
  name: string;
  result: ImportResult;
  otherTabs: readonly Sheet[];
  onTab(sheet: Sheet): void;
  onUndone(): void;
  onNextFile(): void;
}

function placeOf({ adds }: ImportResult): 'payments' | 'reports' | 'students' {
  if (adds.payments > 0) return 'payments';
  return adds.attendance > 0 ? 'reports' : 'students';
}

export function ResultStep({ name, result, otherTabs, onTab, onUndone, onNextFile }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const attempt = useAttempt();
  const [isUndoing, setUndoing] = useState(false);
  const { from } = useLocalSearchParams<ImportParams>();
  const place = placeOf(result);
  const onward =
    from === 'checklist'
      ? { label: t('importing.result.nextStep'), onPress: () => router.dismissTo('/') }
      : { label: t(`importing.result.see.${place}`), onPress: () => router.dismissTo(`/${place}`) };
  useStay(isUndoing, t('importing.progress.undoing'));

  async function undo(): Promise<void> {
    setUndoing(true);
    await attempt(() => result.undo().then(onUndone));
    setUndoing(false);
  }

  return (
    <Screen
      title={t('importing.result.title')}
      subtitle={name}
      back="/club"
      footer={
        isUndoing ? (
          <Progress label={t('importing.progress.undoing')} />
        ) : (
          <Row wrap>
            <Button kind="secondary" icon={Undo} label={t('common.undo')} onPress={undo} />
            <Button {...onward} style={{ flexGrow: 1 }} />
          </Row>
        )
      }
    >
      <Banner tone="good" message={t('importing.result.done')} />
      <Totals title={t('importing.totals.done')} summary={result} />
      <BadRows problems={result.problems} />
      {!isUndoing && (
        <Section title={t('importing.result.next')}>
          {otherTabs.map((sheet) => (
            <ListRow
              key={sheet.name}
              icon={Table}
              title={t('importing.result.tab', { name: sheet.name })}
              chevron
              onPress={() => onTab(sheet)}
            />
          ))}
          <ListRow
            icon={FileInput}
            title={t('importing.result.another')}
            subtitle={t('importing.result.anotherAbout')}
            chevron
            onPress={onNextFile}
          />
        </Section>
      )}
    </Screen>
  );
}
