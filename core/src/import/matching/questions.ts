export type QuestionKind = 'programme' | 'belt' | 'group' | 'name';

/** Adds it to the club. */
export const CREATE = 'create';
/** Leaves a name's rows out. A student comes in without a belt or group that is left out. */
export const LEAVE_OUT = 'leaveOut';

/** `CREATE`, `LEAVE_OUT`, or the id of what the club already has. */
export type Answer = string;

/** The user's answers, by the key of their question. */
export type Choices = Readonly<Record<string, Answer>>;

export interface Option {
  id: string;
  name: string;
  /** What tells it from others of its name: a belt's programme, a student's contact. */
  detail: string | null;
  birthDate?: string | null;
}

/** A word of the file that does not name exactly one thing in the club. */
export interface Question {
  key: string;
  kind: QuestionKind;
  /** As the file first spells it. */
  text: string;
  /** The programme that the file gives a belt. */
  detail: string | null;
  firstRow: number;
  rowCount: number;
  /** The user's answer, or else the proposal. Null where several fit equally: those rows stay out until it is answered. */
  answer: Answer | null;
  /** What it could mean. For a name, only the likely students, though any student's id is a valid answer. */
  options: readonly Option[];
}

type Word = Pick<Question, 'kind' | 'text' | 'detail'> & { key: string; row: number };

/** Gathers an import's questions, and answers each with the user's choice or a proposal. */
export class Questions {
  private readonly asked = new Map<string, Question>();

  constructor(private readonly choices: Choices) {}

  /** A choice that `exists` denies is passed over, since a colleague may have deleted it. */
  ask(
    { kind, key: word, text, detail, row }: Word,
    propose: () => Pick<Question, 'answer' | 'options'>,
    exists: (id: string) => boolean,
  ): Answer | null {
    const key = `${kind}:${word}`;
    let question = this.asked.get(key);
    if (!question) {
      question = { key, kind, text, detail, firstRow: row, rowCount: 0, ...propose() };
      const choice = this.choices[key];
      if (choice && (choice === CREATE || choice === LEAVE_OUT || exists(choice))) question.answer = choice;
      this.asked.set(key, question);
    }
    question.rowCount++;
    return question.answer;
  }

  all(): Question[] {
    return [...this.asked.values()];
  }
}
