import { createFact, useFact } from '../platform/fact';
import { createFormat, type Format } from './format';
import { i18n } from './i18n';

export const currentFormat = createFact(createFormat(i18n.language, i18n.t));

/** Days, times and numbers as the app's language writes them in the device's region. */
export const useFormat = (): Format => useFact(currentFormat);
