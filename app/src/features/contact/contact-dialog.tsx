import { linkTo, type Message } from '@rollbook/core/contact/links';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useProblemText } from '../../i18n/use-problem-text';
import { shareText, TEXT_SHARING } from '../../platform/share-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { RADIUS, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { AddressButtons } from './address-buttons';
import { useAddresses } from './use-addresses';

interface Props {
  title: string;
  name: string;
  /** Free text, which may hold several numbers and addresses. */
  contact: string | null;
  message: Message;
  /** Opens the form that holds their contact. */
  onAddContact(): void;
  onClose(): void;
}

/** Writes to someone or calls them, through the device's own apps. */
export function ContactDialog({ title, name, contact, message, onAddContact, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { ground } = useColors();
  const problemText = useProblemText();
  const { addresses, error } = useAddresses(contact);
  const [isShared, setShared] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const fail = (): void => setFailed(true);
  function addContact(): void {
    onClose();
    onAddContact();
  }
  const actions = (
    <>
      <Button kind="quiet" label={t('common.close')} onPress={onClose} />
      <Button
        kind={addresses?.length === 0 ? 'primary' : 'secondary'}
        icon={isShared ? Check : undefined}
        label={t(isShared ? `contact.${TEXT_SHARING}Done` : `contact.${TEXT_SHARING}`)}
        onPress={() => shareText(message.text).then(setShared, fail)}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Column gap="xs">
        <Text selectable style={{ backgroundColor: ground, padding: space.md, borderRadius: RADIUS }}>
          {message.text}
        </Text>
        <Text variant="small" tone="muted">
          {t('contact.editThere')}
        </Text>
      </Column>
      {addresses?.map((address) => (
        <AddressButtons
          key={address.target}
          address={address}
          onChoose={(channel) => Linking.openURL(linkTo(address, channel, message)).then(onClose, fail)}
        />
      ))}
      {addresses?.length === 0 && (
        <>
          <Text tone="muted">{contact ? t('contact.noAddress', { contact }) : t('contact.noContact', { name })}</Text>
          <Button kind="secondary" label={t('contact.add')} onPress={addContact} />
        </>
      )}
      {error !== undefined && <Banner tone="accent" message={problemText(error)} />}
      {hasFailed && <Banner tone="accent" message={t('contact.noApp')} />}
    </Dialog>
  );
}
