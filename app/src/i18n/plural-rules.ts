// Hermes has no Intl.PluralRules. Each other language brings its rules in its own index.ts.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
