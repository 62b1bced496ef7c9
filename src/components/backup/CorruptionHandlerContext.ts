import { createContext } from 'react';

import type { DomainError } from '@/domain/errors/DomainError';

/** Opens the startup error screen, for corruption that a connection other than the app's own has found. */
export const CorruptionHandlerContext = createContext<(error: DomainError) => void>((error) => {
  throw error;
});
