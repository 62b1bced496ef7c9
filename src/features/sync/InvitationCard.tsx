import { StyleSheet, View } from 'react-native';

import { QrCode } from '@/components/transfer/QrCode';
import { useLocalization } from '@/i18n/useLocalization';
import { Text } from '@/ui/Text';

interface InvitationCardProps {
  /** An invitation or its reply. Both phones show the same code. */
  content: { code: string };
  label: string;
  caption: string;
}

export function InvitationCard({ content, label, caption }: InvitationCardProps) {
  const { t } = useLocalization();
  return (
    <>
      <QrCode text={JSON.stringify(content)} label={label} />
      <View>
        <Text
          variant="title"
          align="center"
          aria-label={t('sync.invite.codeLabel', { code: [...content.code].join(' ') })}
          style={styles.code}
        >
          {content.code}
        </Text>
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
