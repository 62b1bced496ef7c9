import { sql } from 'kysely';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceContext, useSession } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { DARK_THEME } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { createDemoBarcode, DEMO_CURRENCIES } from './demo/demoCatalog';
import type { DemoShopOptions } from './DevControls';
import type { FakeBarcodeScanner } from './fakeBarcodeScanner';

interface DevMenuProps {
  barcodeScanner: FakeBarcodeScanner;
  onLoadDemoShop: (options: DemoShopOptions) => Promise<void>;
}

/** A floating panel that loads the demo shop and simulates scans into an open camera. */
export function DevMenu({ barcodeScanner, onLoadDemoShop }: DevMenuProps) {
  const { language } = useLocalization();
  const { business } = useSession();
  const { database } = useServiceContext();
  const [isOpen, setIsOpen] = useState(false);

  async function scanKnownProduct() {
    const { code } = await database
      .selectFrom('barcode')
      .select('code')
      .where('isArchived', '=', 0)
      .orderBy(sql`random()`)
      .executeTakeFirstOrThrow();
    barcodeScanner.simulateScan(code);
  }

  if (!business) {
    return (
      <View style={styles.panel}>
        <Chip
          label="Load demo shop"
          onPress={() =>
            onLoadDemoShop({ language, currencyCode: DEMO_CURRENCIES[language], hasHistory: true })
          }
        />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Touchable label="Dev menu" hitSlop={12} onPress={() => setIsOpen(!isOpen)}>
        <Icon icon={Wrench} size={16} color={DARK_THEME.text} />
      </Touchable>
      {isOpen && (
        <>
          <Chip label="Scan a known product" onPress={scanKnownProduct} />
          <Chip
            label="Scan an unknown barcode"
            onPress={() => barcodeScanner.simulateScan(createDemoBarcode(Date.now() % 1e9))}
          />
          <Chip
            label="Scan a QR code"
            onPress={() => barcodeScanner.simulateScan('https://example.com', 'qr')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '38%',
    end: 0,
    alignItems: 'flex-end',
    gap: 6,
    padding: 6,
    borderRadius: RADIUS.small,
    backgroundColor: DARK_THEME.backdrop,
  },
});
