import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import type { Party } from '@/services/parties/getParty';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

function ContactLine({ icon, text }: { icon: LucideIcon; text: string }) {
  const theme = useTheme();
  return (
    <View style={layoutStyles.row}>
      <Icon icon={icon} size={16} color={theme.secondaryText} />
      <Text variant="secondary" color={theme.text} selectable style={layoutStyles.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** Renders nothing for a party with neither a phone number nor a note. */
export function ContactCard({ party: { phone, note } }: { party: Party }) {
  if (phone === '' && note === '') return null;
  return (
    <Card style={styles.card}>
      {phone !== '' && <ContactLine icon={Phone} text={isolateLeftToRight(phone)} />}
      {note !== '' && <ContactLine icon={StickyNote} text={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingVertical: 12 } });
