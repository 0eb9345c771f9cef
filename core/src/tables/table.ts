import { type AnyObject, type InferType, type ObjectSchema, type ObjectShape, object, type TypeFromShape } from 'yup';
import type { Problem } from '../problems';
import { id } from './fields';

export type Writer = 'member' | 'owner' | 'server';

export interface Parent {
  field: string;
  table: string;
  /** `takesAlong`: the row goes when its parent does. `holds`: the parent cannot go while the row lives. */
  onDelete: 'takesAlong' | 'holds';
}

/** A rule across a row's fields. It needs no clock and no other row, so the server checks it too. */
export interface RowRule<Row> {
  field: keyof Row & string;
  problem: Problem;
  holds(row: Row): boolean;
}

interface Traits<Row> {
  writer: Writer;
  /** Rows that must exist. Any other id in a row may point at nothing. */
  parents: readonly Parent[];
  /** Added and removed, never edited: the first row under an id stands. */
  addOnly: boolean;
  /** No row of it is ever deleted. */
  permanent: boolean;
  /** The id that a row must have, where two devices can both create it. Null for a row whose id is free. */
  idOf?(row: Row): string | null;
  /** The personal fields, and what each becomes when its student is erased. */
  erasedTo: Partial<Row>;
  /** Fields that only make sense together, and so merge as one. */
  together: readonly (readonly (keyof Row & string)[])[];
  /** Fields that a push cannot change. */
  setByServer: readonly (keyof Row & string)[];
  rules: readonly RowRule<Row>[];
  /** Values for fields left empty, which depend on who writes and when. */
  defaults(context: WriteContext): Partial<Row>;
}

export interface WriteContext {
  userId: string;
  now: number;
  currency: string;
}

type Fields<Shape extends ObjectShape> = InferType<ObjectSchema<TypeFromShape<Shape, AnyObject>>>;
type WithId<Shape extends ObjectShape> = { id: string } & Fields<Shape>;

export interface Table<Shape extends ObjectShape> extends Traits<WithId<Shape>> {
  /** One schema a field, which forms reuse. */
  fields: Shape;
  schema: ObjectSchema<WithId<Shape>>;
}

export function table<Shape extends ObjectShape>(
  fields: Shape,
  traits: Partial<Traits<WithId<Shape>>> = {},
): Table<Shape> {
  return {
    writer: 'member',
    parents: [],
    addOnly: false,
    permanent: false,
    erasedTo: {},
    together: [],
    setByServer: [],
    rules: [],
    defaults: () => ({}),
    ...traits,
    fields,
    schema: object({ id: id(), ...fields }) as unknown as ObjectSchema<WithId<Shape>>,
  };
}

export const belongsTo = (field: string, parent: string): Parent => ({ field, table: parent, onDelete: 'takesAlong' });
