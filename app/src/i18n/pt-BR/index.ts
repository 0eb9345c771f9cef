import '@formatjs/intl-pluralrules/locale-data/pt.js';

export const files = require.context('.', false, /\.json$/);
