import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFact } from '../../platform/fact';
import { installing } from '../../platform/shell';
import { type Action, Button } from '../../ui/buttons';
import { Icon, type IconType } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';

/** One thing that keeps entries safe, with the button that does it if the app can. */
export function Remedy({ icon, text, action }: { icon: IconType; text: string; action?: Action }): ReactElement {
  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <Icon icon={icon} tone="muted" />
      <Column gap="sm" style={{ flex: 1, alignItems: 'flex-start' }}>
        <Text>{text}</Text>
        {action && <Button kind="secondary" {...action} />}
      </Column>
    </Row>
  );
}

export function InstallRemedy(): ReactNode {
  const { t } = useTranslation();
  const way = useFact(installing);
  if (!way) return null;
  const action = way.by === 'prompt' ? { label: t('install.homeScreen.install'), onPress: way.prompt } : undefined;
  return <Remedy icon={Download} text={t(`install.homeScreen.${way.by}`)} action={action} />;
}
