import { createFormat, type Format } from './format';
import { i18n } from './i18n';

const deviceFormat = createFormat(new Intl.DateTimeFormat().resolvedOptions().locale, i18n.t);

/** Days, times and numbers as the device's locale writes them. */
export const useFormat = (): Format => deviceFormat;
