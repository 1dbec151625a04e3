import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, opacities, spacing } from '../../src/constants/theme';
import { SECOND_MS } from '../../src/utils/time';
import type { DevEnvironment } from '../createDevEnvironment';
import { DevPanel } from './DevPanel';
import { formatDevTime, formatLogTitle } from './menuText';

const BAR_HEIGHT = 32;

type DevBarProps = { environment: DevEnvironment };

export function DevBar({ environment }: DevBarProps) {
  const { services } = environment.controls.container;
  const lastEntry = useStore(environment.store, ({ log }) => log.at(-1));
  const [time, setTime] = useState(() => formatDevTime(services));
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatDevTime(services)), SECOND_MS / 2);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.area}>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      >
        <Text style={[styles.text, styles.title]}>Dev menu</Text>
        <Text style={[styles.text, styles.entry]} numberOfLines={1}>
          {lastEntry ? formatLogTitle(lastEntry) : 'Samples and simulation'}
        </Text>
        <Text style={styles.text}>{time}</Text>
      </Pressable>
      {isOpen && <DevPanel environment={environment} onClose={() => setIsOpen(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  area: { backgroundColor: colors.outline },
  bar: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.ink,
  },
  pressed: { opacity: opacities.pressed },
  text: { fontSize: 13, color: colors.line },
  title: { fontWeight: '700', color: colors.amber },
  entry: { flex: 1 },
});
