import { DomainError, type DomainErrorCode } from '@/domain/errors/DomainError';

/** Returns a rejection handler that gives code to any error that is not already a DomainError. */
export function createRejectionHandler(code: DomainErrorCode): (error: unknown) => never {
  return (error) => {
    throw error instanceof DomainError ? error : new DomainError(code, { cause: String(error) });
  };
}
