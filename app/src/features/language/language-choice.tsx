import { LANGUAGE_NAMES, LANGUAGES } from '@rollbook/core/languages';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, currentLanguage } from '../../i18n/language';
import { Button } from '../../ui/buttons';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { OptionPicker } from '../../ui/forms/select-field';
import { ListRow } from '../../ui/lists/list-row';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function useLanguagePicker(): { title: string; name: string; open(): void; picker: ReactNode } {
  const { t } = useTranslation();
  const id = useId();
  const attempt = useAttempt();
  const [isOpen, setOpen] = useState(false);
  const title = t('language.title');
  const language = currentLanguage();
  const picker = isOpen && (
    <OptionPicker
      id={id}
      title={title}
      value={language}
      options={OPTIONS}
      onPick={(picked) => attempt(() => chooseLanguage(picked))}
      onClose={() => setOpen(false)}
    />
  );
  return { title, name: LANGUAGE_NAMES[language], open: () => setOpen(true), picker };
}

export function LanguageRow(): ReactElement {
  const { title, name, open, picker } = useLanguagePicker();
  return (
    <>
      <ListRow icon={Languages} title={title} subtitle={name} chevron onPress={open} />
      {picker}
    </>
  );
}

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const { name, open, picker } = useLanguagePicker();
  return (
    <>
      <Button kind="quiet" icon={Languages} label={name} aria-label={t('language.named', { name })} onPress={open} />
      {picker}
    </>
  );
}
