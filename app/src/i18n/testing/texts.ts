/** Every text by its whole key, such as `students.count_one`. */
export const textsOf = (words: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(words).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : textsOf(value, `${prefix}${name}.`),
  );

/** The key that the code asks for. */
export const withoutPluralForm = (key: string): string => key.replace(/(_ordinal)?_(zero|one|two|few|many|other)$/, '');
