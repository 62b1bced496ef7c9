import { createContext } from 'react';

/** Whether the enclosing screen is focused. Unlike useIsFocused, it also works outside the navigator. */
export const ScreenFocusContext = createContext(true);
