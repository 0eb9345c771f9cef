import { useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileInput from 'lucide-react-native/icons/file-input';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { pickFile } from '../../platform/files';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Input } from '../../ui/forms/input';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { LastImport } from './last-import';
import type { ImportParams } from './params';
import { Progress } from './progress';
import { openFile, openText, type Source } from './source';

const KINDS = [
  ['students', Users],
  ['attendance', ClipboardCheck],
  ['payments', Wallet],
  ['promotions', Award],
] as const;

interface Props {
  text: string;
  onText(text: string): void;
  onSource(source: Source): void;
}

export function SourceStep({ text, onText, onSource }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { from } = useLocalSearchParams<ImportParams>();
  const [isOpening, setOpening] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function open(read: () => Promise<Source>): Promise<void> {
    setFailure(undefined);
    setOpening(true);
    await read().then(onSource, fail);
    setOpening(false);
  }
  const fail = (error: unknown): void => setFailure(problemText(error));
  const chooseFile = (): void => void pickFile().then((file) => file && open(() => openFile(file)), fail);
  const hasText = /\S/.test(text);

  return (
    <Screen
      title={t('importing.title')}
      back="/club"
      toolbar={failure && <Banner tone="accent" message={failure} />}
      footer={
        isOpening ? (
          <Progress label={t('importing.progress.opening')} />
        ) : (
          hasText && <Button label={t('importing.source.preview')} onPress={() => open(() => openText(text))} />
        )
      }
    >
      <LastImport />
      <Section>
        <EmptyState
          icon={FileInput}
          title={t('importing.source.title')}
          message={t('importing.source.message')}
          action={{ label: t('importing.source.choose'), onPress: chooseFile }}
        />
      </Section>
      <Column gap="sm">
        <Text variant="heading" level={2}>
          {t('importing.source.paste')}
        </Text>
        <Input
          multiline
          autoFocus={from === 'checklist'}
          aria-label={t('importing.source.paste')}
          placeholder={t('importing.source.pasteHint')}
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={onText}
          style={{ height: 132 }}
        />
      </Column>
      <Section title={t('importing.source.takes')} note={t('importing.source.order')}>
        {KINDS.map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`exporting.sheets.${kind}`)}
            subtitle={t(`importing.source.about.${kind}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
