// Hermes has no Intl.PluralRules. Each other language brings its rules in its own index.ts.
// Without Intl.Locale the polyfill refuses a regional tag, and i18next then asks for the bare language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
