import type { Schema } from 'yup';
import { check, RuleError } from '../problems';
import type { Shortcut } from './fields';

const REMEMBERED_VALUES = 2000;

/** Checks one field of many rows. Most values repeat, and yup is slow, so those that passed are remembered. */
export class FieldCheck {
  private readonly passed = new Set<unknown>();
  private readonly default: unknown;
  private readonly shortcut: Shortcut;

  constructor(
    readonly name: string,
    private readonly schema: Schema,
  ) {
    this.default = schema.getDefault() ?? null;
    this.shortcut = schema.meta() ?? {};
  }

  /** What the field holds when nothing is given. */
  empty(): unknown {
    return Array.isArray(this.default) ? [] : this.default;
  }

  check(value: unknown): unknown {
    if (this.passed.has(value)) return value;
    try {
      if (!this.shortcut.isValid?.(value)) check(this.schema, value);
    } catch (error) {
      throw error instanceof RuleError ? new RuleError(error.problem, this.name) : error;
    }
    if (this.passed.size >= REMEMBERED_VALUES) this.passed.clear();
    if (value === null || typeof value !== 'object') this.passed.add(value);
    return value;
  }
}
