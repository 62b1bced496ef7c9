import { createContext, use } from 'react';

export const ToastContext = createContext<((message: string) => void) | null>(null);

/** Returns a function that briefly shows and announces a confirmation. */
export function useToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
