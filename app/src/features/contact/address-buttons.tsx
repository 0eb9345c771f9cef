import type { Address } from '@rollbook/core/contact/addresses';
import { CHANNELS, type Channel } from '@rollbook/core/contact/links';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';

const ICONS = { sms: MessageSquare, whatsApp: MessageCircle, call: Phone, mail: Mail };

export function AddressButtons({
  address,
  onChoose,
}: {
  address: Address;
  onChoose(channel: Channel): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted" selectable>
        {address.written}
      </Text>
      <Row wrap>
        {CHANNELS[address.kind].map((channel) => (
          <Button
            key={channel}
            kind="secondary"
            icon={ICONS[channel]}
            label={t(`contact.channels.${channel}`)}
            aria-label={t(`contact.named.${channel}`, { address: address.written })}
            onPress={() => onChoose(channel)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
    </Column>
  );
}
