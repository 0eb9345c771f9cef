import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { LanguageRow } from '../src/features/language';
import { i18n } from '../src/i18n/i18n';
import { currentLanguage, restoreLanguage } from '../src/i18n/language';
import { DayField } from '../src/ui/forms/day-field';
import { UiProvider } from '../src/ui/provider';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-CH' }] }));

// Jest has no `require.context`, so this reads the subjects that the test shows.
jest.mock('../src/i18n/load-words', () => ({
  async loadWords(language) {
    require(`@formatjs/intl-pluralrules/locale-data/${language}.js`);
    const read = (subject) => [subject, require(`../src/i18n/${language}/${subject}.json`)];
    return require('../src/i18n/words').wordsOf(Object.fromEntries(['common', 'documents', 'language'].map(read)));
  },
}));

function Settings() {
  const { control } = useForm({ defaultValues: { day: '2027-03-28' } });
  return (
    <>
      <LanguageRow />
      <DayField control={control} name="day" label="Day" />
    </>
  );
}

test('a Swiss phone starts in German, and takes French with its dates, plurals and date picker', async () => {
  await restoreLanguage();
  render(<Settings />, { wrapper: UiProvider });
  expect(screen.getByText(/28\. März 2027/)).toBeOnTheScreen();

  await userEvent.press(screen.getByText('Sprache'));
  await userEvent.press(await screen.findByText('Français'));
  await screen.findByText(/28 mars 2027/);
  expect(i18n.t('documents.stripes', { count: 0 })).toMatch(/^0\sbarrette$/);
  await userEvent.press(screen.getByRole('combobox', { name: 'Day' }));
  await screen.findByRole('button', { name: 'Enregistrer' });

  await act(restoreLanguage);
  expect([currentLanguage(), i18n.language]).toEqual(['fr', 'fr-CH']);
});
