import type { ReactNode } from 'react';

import { NavigationRow, type NavigationRowProps } from '../NavigationRow';
import { RowGroup } from '../RowGroup';
import { useAsyncAction } from '../useAsyncAction';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  /** False entries are skipped. */
  items: readonly (NavigationRowProps | false)[];
  onClose: () => void;
  children?: ReactNode;
}

/**
 * Closes before it runs an item, which may navigate or open another sheet. An item must not open a system
 * share or print dialog, which iOS would dismiss with the menu; use rows in a plain Sheet for those.
 */
export function MenuSheet({ title, items, onClose, children }: MenuSheetProps) {
  const { runAction: selectItem } = useAsyncAction((item: NavigationRowProps) => {
    onClose();
    return item.onPress();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(
          (item) => item && <NavigationRow key={item.title} {...item} onPress={() => selectItem(item)} />,
        )}
      </RowGroup>
      {children}
    </Sheet>
  );
}
