import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { OwnerOnly } from '../club';
import { SheetImport } from './sheet-import';
import type { Source } from './source';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  // Kept here, so that pasted text is still there to be mended after a look at its preview.
  const [text, setText] = useState('');
  const [source, setSource] = useState<Source>();
  const [tab, setTab] = useState(0);
  const sheet = source?.sheets[tab];
  // A sheet has its own guard.
  useDiscardGuard(text !== '' && !sheet);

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
          onStartOver={startOver}
          onNextFile={() => {
            setText('');
            startOver();
          }}
        />
      ) : (
        <SourceStep text={text} onText={setText} onSource={setSource} />
      )}
    </OwnerOnly>
  );
}
