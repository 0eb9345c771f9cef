import { CREATE, LEAVE_OUT } from '@rollbook/core/import/matching/questions';
import { isShortFor, wordsOf } from '@rollbook/core/import/matching/words';
import { remembered } from '@rollbook/core/lists';
import { RuleError, withLimit } from '@rollbook/core/problems';
import { foldText } from '@rollbook/core/students/names';
import type { Row } from '@rollbook/core/tables/tables';
import type { NewRow } from '../store/editor';
import type { Draft } from './draft';

/** More new belts, groups or programmes than this mean that a column was misread. */
const MOST_NEW_WORDS = 200;

export function requireFewWords(count: number): void {
  if (count >= MOST_NEW_WORDS) throw new RuleError(withLimit('tooManyNewWords', MOST_NEW_WORDS));
}

const KINDS = { groups: 'group', programmes: 'programme' } as const;

/** Matches a file's words to the club's groups or programmes. */
export class NamedRows<T extends keyof typeof KINDS> {
  private readonly made = new Map<string, Row<T>>();
  private readonly asked = new Set<string>();
  private readonly byName: Map<string, Row<T>>;
  /** The club's, and then those that the import adds. */
  readonly all: Row<T>[];

  constructor(
    private readonly draft: Draft,
    private readonly table: T,
    private readonly known: readonly Row<T>[],
    private readonly detailsAfter: (others: readonly Row<T>[]) => NewRow<T>,
    private readonly fallback?: Row<T>,
  ) {
    this.all = [...known];
    this.byName = new Map(known.map((row) => [foldText(row.name), row]));
  }

  /** Null for a word that the user leaves out. */
  find(text: string, row: number): Row<T> | null {
    const key = foldText(text);
    const named = this.byName.get(key);
    if (named) return named;
    const id = this.draft.idFor(this.table, key);
    const renamed = this.withId(id);
    if (renamed) return renamed;
    if (!this.asked.has(key)) requireFewWords(this.asked.size);
    this.asked.add(key);
    const answer = this.draft.questions.ask(
      { kind: KINDS[this.table], key, text, detail: null, row },
      () => ({
        answer: this.likeliest(text)?.id ?? CREATE,
        options: this.known.map((option) => ({ id: option.id, name: option.name, detail: null })),
      }),
      (chosen) => !!this.withId(chosen),
    );
    if (answer === LEAVE_OUT) return null;
    const make = (): Row<T> =>
      this.draft.checked(this.table, { ...this.detailsAfter([...this.known, ...this.made.values()]), id, name: text });
    return this.withId(answer) ?? remembered(this.made, key, make);
  }

  use(row: Row<T>): void {
    if (this.all.includes(row)) return;
    this.all.push(row);
    this.draft.add(this.table, row);
    this.draft.summary.adds[this.table]++;
  }

  private withId(id: string | null): Row<T> | undefined {
    return this.known.find((row) => row.id === id);
  }

  private likeliest(text: string): Row<T> | undefined {
    const [match, rival] = this.known.filter(({ name }) => isShortFor(wordsOf(text), wordsOf(name)));
    return rival ? undefined : (match ?? this.fallback);
  }
}
