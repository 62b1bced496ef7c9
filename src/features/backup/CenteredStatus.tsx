import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusMessage } from '@/ui/StatusMessage';

/** A StatusMessage in the middle of the free height of a ScrollContent. */
export function CenteredStatus(props: ComponentProps<typeof StatusMessage>) {
  return (
    <View style={styles.container}>
      <StatusMessage {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
