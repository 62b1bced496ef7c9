import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from './CardSegment';

/** A card with a divider between its children. For long or paged data, use CardList. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
