import { RuleError } from '@rollbook/core/problems';
import { type ErrorCode, Refusal } from '@rollbook/core/sync/wire';
import { Unreachable } from '../server/requests';

/** Rethrows a failed request as a problem that a screen can put into words: the refusal's code, unless given another. */
export const explain =
  (meanings: Partial<Record<ErrorCode, RuleError>> = {}) =>
  (error: unknown): never => {
    if (error instanceof Unreachable) throw new RuleError('unreachable');
    throw error instanceof Refusal ? (meanings[error.code] ?? new RuleError(error.code)) : error;
  };
