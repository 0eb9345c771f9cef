import Papa from 'papaparse';

export interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

/** The rarer a mark is in ordinary text, the earlier it stands, and so wins a tie. */
const SEPARATORS = ['\t', ';', '|', ','];
const NO_SEPARATOR = '\u001f';
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROWS = 200;
const NAME_TITLE = /\b(\w*names?|\w*nomes?|nombres?|(pr[ée])?noms?|apellidos?|first|last|students?|members?)\b/i;

/** The rows that hold something and whose quotes make sense. */
function sampleRows(sample: string, dialect: Dialect): string[][] {
  const { data, errors } = Papa.parse<string[]>(sample, { ...dialect, preview: SAMPLE_ROWS });
  const faulty = new Set(errors.map(({ row }) => row));
  return data.filter((row, index) => !faulty.has(index) && row.some((cell) => cell.trim()));
}

/** A point for each row that was split, and another for each of the commonest width. Titles and totals only abstain. */
function scoreOf(rows: string[][]): number {
  const widths = rows.map((row) => row.length).filter((width) => width > 1);
  return widths.length + Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
}

/** True where the commas are those of `Park, Jun`: one to a line, between words, and under no column titles. */
function isListOfNames(rows: string[][]): boolean {
  const split = rows.filter((row) => row.length > 1);
  const hasTitles = NAME_TITLE.test(split[0]?.join() ?? '');
  const areNames = split.every((row) => row.length === 2 && row.every((cell) => /^[^\d@]*$/.test(cell) && cell.trim()));
  return !hasTitles && areNames && (split.length < rows.length || split.every((row) => row[1]?.startsWith(' ')));
}

/** Papa's own guess reads only the first lines, where a title misleads it, and it splits a list of names. */
export function guessDialect(text: string): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const newline = sample.split(/\r(?![\r\n])/).length > sample.split('\n').length ? '\r' : '\n';
  // A quote opens a cell only straight after the separator, so the space of `a, "b"` has to be part of it.
  const spaced = SEPARATORS.filter((mark) => sample.includes(`${mark} "`)).map((mark) => `${mark} `);
  const [best] = [...spaced, ...SEPARATORS]
    .map((delimiter) => {
      const rows = sampleRows(sample, { delimiter, newline });
      return { delimiter, rows, score: scoreOf(rows) };
    })
    .sort((a, b) => b.score - a.score);
  const isOneColumn = !best?.score || (best.delimiter === ',' && isListOfNames(best.rows));
  return { delimiter: isOneColumn ? NO_SEPARATOR : best.delimiter, newline };
}
