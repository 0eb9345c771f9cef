import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/forms/text-field';
import { useDeviceState } from '../account';

/** A guess from the account's address: ana.silva@example.com is Ana Silva. */
export function useLikelyName(): string {
  const [mailbox = ''] = (useDeviceState().user?.email ?? '').split(/[+@]/);
  const words = mailbox.split(/[._\d-]+/).filter(Boolean);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

export function YourNameField<Values extends FieldValues>(field: {
  control: Control<Values>;
  name: Path<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const { user } = useDeviceState();
  return (
    <TextField
      {...field}
      label={t('club.yourName')}
      hint={user ? t('club.yourNameHint') : undefined}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
