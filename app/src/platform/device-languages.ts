import { getLocales } from 'expo-localization';

/** The tags of the languages that the device asks for, the most wanted first. */
export const deviceLanguages = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);
