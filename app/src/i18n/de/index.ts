import '@formatjs/intl-pluralrules/locale-data/de.js';

export const files = require.context('.', false, /\.json$/);
