import * as v from 'valibot';

import { VALIDATION_ERROR_CODES } from './errors/CommonErrorCode';
import { DomainError } from './errors/DomainError';

/** Converts a valibot issue to a DomainError whose `field` parameter is the issue's dot path. */
export function createValidationError(issue: v.BaseIssue<unknown>): DomainError {
  const isMissing = issue.input === null || issue.input === undefined;
  const ruleCode = VALIDATION_ERROR_CODES.find((code) => code === issue.message) ?? 'inputInvalid';
  return new DomainError(isMissing ? 'valueRequired' : ruleCode, {
    field: v.getDotPath(issue) ?? '',
    ...(typeof issue.requirement === 'number' && { limit: issue.requirement }),
  });
}

/** Returns the parsed input, or throws the DomainError of its first issue. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw createValidationError(result.issues[0]);
  return result.output;
}
