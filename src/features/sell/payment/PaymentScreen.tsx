import { useIsFocused } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import { CustomerPickerSheet } from '@/components/customer/CustomerPickerSheet';
import { useRefreshQueries } from '@/components/data/useRefreshQueries';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PAYMENT_METHOD_APPEARANCE } from '@/components/paymentMethodAppearance';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { priceCart } from '@/domain/cart/priceCart';
import { hasErrorCode } from '@/domain/errors/DomainError';
import type { PaymentMethod } from '@/domain/payment';
import { useLocalization } from '@/i18n/useLocalization';
import { sellCart } from '@/services/cart/activeCart';
import type { Customer } from '@/services/customers/getCustomer';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Keypad } from '@/ui/keypad/Keypad';
import { Notice } from '@/ui/Notice';
import { ScrollContent } from '@/ui/ScrollContent';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { StatusMessage } from '@/ui/StatusMessage';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

import { CashSuggestions } from './CashSuggestions';
import { CreditSummary } from './CreditSummary';
import { PaymentMethodControl } from './PaymentMethodControl';
import { PaymentTotal } from './PaymentTotal';
import { TenderCard } from './TenderCard';
import { useTenderEntry } from './useTenderEntry';
import { useCartStore } from '../cart/CartProvider';

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>) {
  const { t, formatMoney } = useLocalization();
  const { haptics } = useDependencies();
  const isShortScreen = useIsShortScreen();
  const isScreenFocused = useIsFocused();
  const store = useCartStore();
  const context = useServiceContext();
  const refreshQueries = useRefreshQueries();
  // The snapshot keeps the sale's id and figures while the screen closes, so a late tap records no second sale.
  const [cart] = useState(store.getState().cart);
  const { total, vatTotal } = priceCart(cart);
  const entry = useTenderEntry(total);
  const { method, payments } = entry;
  const [customer, setCustomer] = useState<Customer | null>(null);
  const [openSheet, setOpenSheet] = useState<'customer' | 'creditLimit' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const creditAmount = payments.find((payment) => payment.method === 'credit')?.amount ?? 0;
  const roundingAmount =
    entry.isSettled || method === 'cash' ? sumBy(payments, (payment) => payment.amount) - total : 0;
  const hasKeypad = method === 'cash' || (entry.isSplit && method !== 'credit');

  function continueWithMethod(selectMethod: (method: PaymentMethod) => void, nextMethod: PaymentMethod) {
    selectMethod(nextMethod);
    if (nextMethod === 'credit' && !customer) setOpenSheet('customer');
  }

  async function completeSale(isCreditLimitConfirmed: boolean) {
    const customerId = creditAmount > 0 ? customer?.id : null;
    try {
      await sellCart(context, cart, { payments, customerId, isCreditLimitConfirmed });
    } catch (error) {
      if (hasErrorCode(error, 'creditLimitExceeded')) return setOpenSheet('creditLimit');
      throw error;
    }
    // Unlike after useCommand, the next sale does not wait for the refetch.
    void refreshQueries();
    if (store.getState().cart.id !== cart.id) return;
    store.startNextSale({ saleId: cart.id, payments });
    haptics.playFeedback('success');
    navigation.goBack();
  }

  function renderPrimaryAction() {
    if (entry.isShort && entry.isSplit) {
      return (
        <Button
          label={t('sell.acceptPart', { amount: entry.amount })}
          disabled={entry.amount === 0}
          onPress={() => entry.acceptPart(method === 'cash' ? 'card' : 'cash')}
        />
      );
    }
    if (entry.isShort)
      return (
        <Button
          variant="secondary"
          label={t('sell.restOnCredit')}
          onPress={() => continueWithMethod(entry.acceptPart, 'credit')}
        />
      );
    if (creditAmount > 0 && !customer)
      return <Button label={t('sell.chooseCustomer')} onPress={() => setOpenSheet('customer')} />;
    return (
      <Button
        label={t('sell.completeSale')}
        disabled={!entry.isSettled}
        onPress={() => completeSale(false)}
      />
    );
  }

  const isTotalInTitle = hasKeypad && (isShortScreen || entry.earlierTenders.length > 0);
  const title = t(entry.isSplit ? 'sell.splitPayment' : 'sell.payment');
  return (
    <Screen
      title={isTotalInTitle ? `${title} · ${formatMoney(total + roundingAmount)}` : title}
      headerKind="close"
      actions={
        <IconButton
          icon={entry.isSplit ? Merge : Split}
          label={t(entry.isSplit ? 'sell.singlePayment' : 'sell.splitPayment')}
          onPress={entry.toggleSplit}
        />
      }
    >
      <ScrollContent>
        {!isTotalInTitle && (
          <PaymentTotal total={total} vatTotal={vatTotal} roundingAmount={roundingAmount} />
        )}
        <PaymentMethodControl
          entry={entry}
          onChange={(nextMethod) => continueWithMethod(entry.selectMethod, nextMethod)}
        />
        {hasKeypad && <TenderCard entry={entry} />}
        {method !== 'cash' && entry.isSettled && entry.change > 0 && (
          <Notice tone="green" message={t('sell.changeAmount', { change: entry.change })} />
        )}
        {method === 'cash' && <CashSuggestions entry={entry} />}
        {method === 'credit' && customer && (
          <CreditSummary
            customer={customer}
            creditAmount={creditAmount}
            onChangeCustomer={() => setOpenSheet('customer')}
          />
        )}
        {!hasKeypad && !(method === 'credit' && customer) && (
          <StatusMessage
            {...PAYMENT_METHOD_APPEARANCE[method]}
            title={t(`common.paymentMethods.${method}`)}
            message={t(`sell.methodHints.${method}`)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        {hasKeypad && <Keypad input={entry.input} />}
        {renderPrimaryAction()}
      </ScreenFooter>
      {openSheet === null && isScreenFocused && <ScanRefusalInput />}
      {openSheet === 'customer' && (
        <CustomerPickerSheet
          onSelect={(selectedCustomer) => {
            setCustomer(selectedCustomer);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'creditLimit' && customer && (
        <ConfirmSheet
          title={t('sell.overLimitTitle')}
          message={t('sell.overLimitMessage')}
          confirmLabel={t('sell.sellAnyway')}
          onConfirm={() => completeSale(true)}
          onClose={closeSheet}
        >
          <CreditSummary customer={customer} creditAmount={creditAmount} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
