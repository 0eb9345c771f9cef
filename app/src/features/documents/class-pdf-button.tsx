import { classReport } from '@rollbook/client/documents/class-report';
import { classDocument } from '@rollbook/core/documents/class-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { PdfButton } from './pdf-button';

interface Props {
  sessionId: string;
  style?: StyleProp<ViewStyle>;
}

export function ClassPdfButton({ sessionId, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PdfButton
      label={t('documents.class.button')}
      make={(print) => print((db) => classReport(db, sessionId), classDocument)}
      style={style}
    />
  );
}
