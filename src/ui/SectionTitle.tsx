import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 4 }, title: { flexGrow: 1, maxWidth: '100%' } });
