import '@formatjs/intl-pluralrules/locale-data/es.js';

export const files = require.context('.', false, /\.json$/);
