import type { ReactNode } from 'react';

import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Typically a ScreenToolbar, then ScrollContent or a list, then a ScreenFooter. */
  children: ReactNode;
  isFullWidth?: boolean;
}

export function Screen({ children, isFullWidth, ...headerProps }: ScreenLayoutProps) {
  return (
    <ScreenFrame isFullWidth={isFullWidth}>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}
