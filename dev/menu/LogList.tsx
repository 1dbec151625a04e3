import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii, shadows, spacing } from '../../src/constants/theme';
import type { DevStore } from '../state/devStore';
import { formatLogTitle } from './menuText';

type LogListProps = { store: DevStore };

export function LogList({ store }: LogListProps) {
  const log = useStore(store, (state) => state.log);
  if (log.length === 0) {
    return <Text style={styles.body}>Notifications, calls, texts and shares appear here, newest first.</Text>;
  }
  return (
    <View style={styles.list}>
      {[...log].reverse().map((entry, index) => (
        <View key={log.length - index} style={styles.entry}>
          <Text style={styles.title}>{formatLogTitle(entry)}</Text>
          {entry.body !== '' && (
            <Text style={styles.body} numberOfLines={8} selectable>
              {entry.body}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  entry: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  title: { fontSize: 15, fontWeight: '600', color: colors.ink },
  body: { fontSize: 14, color: colors.textSecondary },
});
