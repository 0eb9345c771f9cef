import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { OwnerOnly } from '../club';
import { SheetImport } from './sheet-import';
import type { Source } from './source';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  // Kept here, so that pasted text is still there to be mended after a look at its preview.
  const pasted = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control: pasted.control, name: 'text' });
  useDiscardGuard(pasted);
  const [source, setSource] = useState<Source>();
  const [tab, setTab] = useState(0);
  const sheet = source?.sheets[tab];

  function startOver(): void {
    setSource(undefined);
    setTab(0);
  }

  return (
    <OwnerOnly title={t('importing.title')} back="/club">
      {source && sheet ? (
        <SheetImport
          key={`${tab} ${source.encoding}`}
          source={source}
          sheet={sheet}
          onSource={setSource}
          onTab={setTab}
          onImported={() => pasted.reset({ text })}
          onStartOver={startOver}
          onNextFile={() => {
            pasted.reset({ text: '' });
            startOver();
          }}
        />
      ) : (
        <SourceStep
          text={text}
          onText={(typed) => pasted.setValue('text', typed, { shouldDirty: true })}
          onSource={setSource}
        />
      )}
    </OwnerOnly>
  );
}
