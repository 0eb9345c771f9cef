import { type Schema, ValidationError } from 'yup';

/** A message key under `problems`, with the limit that was passed if there is one: `tooLong:60`. */
export type Problem = string;

export const withLimit = (key: string, limit: number | string): Problem => `${key}:${limit}`;

export function readProblem(problem: Problem): { key: string; limit?: string } {
  const [key = problem, ...limit] = problem.split(':');
  return limit.length > 0 ? { key, limit: limit.join(':') } : { key };
}

/** Input that breaks a rule. Forms show it beside `field`; the server lists it under `rejected`. */
export class RuleError extends Error {
  constructor(
    readonly problem: Problem,
    readonly field?: string,
  ) {
    super(field ? `${field}: ${problem}` : problem);
  }

  /** The reverse of `message`, for reasons that came over the wire. */
  static fromReason(reason: string): RuleError {
    const [field, problem] = reason.split(': ');
    return problem ? new RuleError(problem, field) : new RuleError(reason);
  }
}

/** Checks a value as it is, converting nothing, and throws a `RuleError` for its first fault. */
export function check<T>(schema: Schema<T>, value: unknown): T {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (ValidationError.isError(error)) throw new RuleError(error.message, error.path || undefined);
    throw error;
  }
}
