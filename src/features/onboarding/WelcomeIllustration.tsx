import Apple from 'lucide-react-native/icons/apple';
import Croissant from 'lucide-react-native/icons/croissant';
import Milk from 'lucide-react-native/icons/milk';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { useTheme } from '@/ui/theme';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

export function WelcomeIllustration() {
  const theme = useTheme();
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-hidden style={[styles.canvas, isShortScreen && styles.halfSize]}>
      <View style={[styles.logo, { backgroundColor: theme.primary }]}>
        <Icon icon={Store} size={56} color={theme.onPrimary} />
      </View>
      <View style={styles.topLeft}>
        <IconTile icon={Croissant} tone="yellow" size={62} />
      </View>
      <View style={styles.topRight}>
        <IconTile icon={Milk} tone="blue" size={66} />
      </View>
      <View style={styles.bottomLeft}>
        <IconTile icon={Apple} tone="red" size={56} />
      </View>
      <View style={styles.bottomRight}>
        <IconTile icon={ScanBarcode} tone="purple" size={60} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 288, height: 212, alignItems: 'center', justifyContent: 'center' },
  halfSize: { marginVertical: -60, transform: [{ scale: 0.5 }] },
  logo: { width: 112, height: 112, alignItems: 'center', justifyContent: 'center', borderRadius: 32 },
  topLeft: { position: 'absolute', left: 0, top: 16, transform: [{ rotate: '-12deg' }] },
  topRight: { position: 'absolute', right: 0, top: 0, transform: [{ rotate: '10deg' }] },
  bottomLeft: { position: 'absolute', left: 10, bottom: 18, transform: [{ rotate: '6deg' }] },
  bottomRight: { position: 'absolute', right: 0, bottom: 22, transform: [{ rotate: '-8deg' }] },
});
