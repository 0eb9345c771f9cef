import '@formatjs/intl-pluralrules/locale-data/fr.js';

export const files = require.context('.', false, /\.json$/);
