const QUOTED = /(['"])([\w.-]+)\1/g;
const PROPERTY = /(\w+)\??:|(?<=[{,]\s+)(\w+)(?=,|\s+\})|\b(\d+)\b/g;
const TEMPLATE = /`((?:[\w.]|\$\{[^{}`]*\})+)`/g;
const GAP = /\$\{[^{}]*\}/g;

/**
 * A key is used where the source quotes it, or where a template such as `tabs.${name}` makes it and the source also
 * spells out what fills each gap. A problem is thrown by its last word alone.
 */
export function unusedKeys(keys: readonly string[], source: string): string[] {
  const quoted = new Set([...source.matchAll(QUOTED)].map((match) => match[2]));
  const named = new Set([...source.matchAll(PROPERTY)].map((match) => match[1] ?? match[2] ?? match[3]));
  const templates = [...new Set([...source.matchAll(TEMPLATE)].map((match) => match[1] ?? ''))]
    .filter((template) => /\w\.|\.\w+\./.test(template.replace(GAP, '')))
    .map(
      (template) => new RegExp(`^${template.replace(GAP, '#').replaceAll('.', '\\.').replaceAll('#', '([\\w-]+)')}$`),
    );
  const isSpelledOut = (word: string): boolean => quoted.has(word) || named.has(word);
  const isUsed = (key: string): boolean =>
    quoted.has(key.replace(/^\w+\.problems\./, '')) ||
    templates.some((template) => template.exec(key)?.slice(1).every(isSpelledOut));
  return keys.filter((key) => !isUsed(key));
}
