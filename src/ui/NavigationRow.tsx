import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Tone } from './theme';

export interface NavigationRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  detail?: ReactNode;
  onPress: () => unknown;
}

/** A menu or settings row that opens a screen or a sheet. */
export function NavigationRow({ icon, tone, ...props }: NavigationRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={40} />} hasChevron {...props} />;
}
