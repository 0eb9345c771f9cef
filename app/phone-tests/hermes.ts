// Takes away what Node has and Hermes lacks on at least one platform, so that code which needs it fails here too.

const MISSING: [object, string[]][] = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
