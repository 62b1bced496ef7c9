import { sumBy } from 'es-toolkit/math';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { calculateChange } from '@/domain/salePayments';
import { useLocalization } from '@/i18n/useLocalization';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsNarrowScreen } from '@/ui/useIsNarrowScreen';

import type { CompletedSale } from './CartStore';

export function CompletedSaleBanner({
  sale: { payments },
  onShowReceipt,
}: {
  sale: CompletedSale;
  onShowReceipt: () => void;
}) {
  const colors = useTheme().tones.green;
  const { t } = useLocalization();
  const isNarrowScreen = useIsNarrowScreen();
  const change = calculateChange(payments);
  const title = change > 0 ? t('sell.changeAmount', { change }) : t('sell.saleCompleted');
  const [firstPayment, secondPayment] = payments;
  const paymentKind = firstPayment && !secondPayment ? firstPayment.method : 'split';
  useAnnouncement(title);

  return (
    <Card style={[styles.banner, { backgroundColor: colors.fill }]}>
      {!isNarrowScreen && <Icon icon={CircleCheck} size={30} color={colors.text} />}
      <View style={styles.texts}>
        <Text variant="subtitle" color={colors.text}>
          {title}
        </Text>
        <Text variant="secondary" color={colors.text}>
          {t(`sell.paid.${paymentKind}`, { amount: sumBy(payments, (payment) => payment.amount) })}
        </Text>
      </View>
      <Chip label={t('sell.receipt')} onPress={onShowReceipt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, paddingVertical: 14 },
  texts: { flexGrow: 1, flexBasis: '45%' },
});
