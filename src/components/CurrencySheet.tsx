import { difference } from 'es-toolkit/array';
import { useMemo, useState } from 'react';

import { CURRENCY_CODES, FUND_CODES, type CurrencyCode } from '@/domain/currency';
import { matchesSearchQuery } from '@/domain/searchText';
import { getCurrencyName } from '@/i18n/currencyLabels';
import { useLocalization } from '@/i18n/useLocalization';
import { CardList } from '@/ui/CardList';
import { SearchField } from '@/ui/fields/SearchField';
import { NoResults } from '@/ui/NoResults';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/sheets/Sheet';

import { ScreenToolbar } from './screen/ScreenToolbar';

interface CurrencySheetProps {
  value: CurrencyCode;
  /** The caller closes the sheet. */
  onSelect: (currencyCode: CurrencyCode) => void;
  onClose: () => void;
}

export function CurrencySheet({ value, onSelect, onClose }: CurrencySheetProps) {
  const { t, language } = useLocalization();
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => {
    const collator = new Intl.Collator(language);
    return difference(CURRENCY_CODES, FUND_CODES)
      .map((code) => ({
        code,
        name: getCurrencyName(code, language),
        isSelected: code === value,
      }))
      .sort(
        (first, second) =>
          Number(second.isSelected) - Number(first.isSelected) || collator.compare(first.name, second.name),
      );
  }, [language, value]);

  return (
    <Sheet title={t('settings.currency')} onClose={onClose} isFullHeight>
      <ScreenToolbar>
        <SearchField label={t('settings.searchCurrency')} value={query} onChange={setQuery} />
      </ScreenToolbar>
      <CardList
        rows={currencies.filter(({ code, name }) => matchesSearchQuery(`${code} ${name}`, query))}
        getRowKey={(currency) => currency.code}
        renderRow={({ code, name, isSelected }) => (
          <OptionRow title={name} subtitle={code} isSelected={isSelected} onPress={() => onSelect(code)} />
        )}
        emptyState={<NoResults />}
      />
    </Sheet>
  );
}
