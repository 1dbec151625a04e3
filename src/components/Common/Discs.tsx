import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';

type DiscsProps = { color: string };

/** Two decorative discs in opposite corners of the parent. */
export function Discs({ color }: DiscsProps) {
  return (
    <View style={styles.layer}>
      <View style={[styles.disc, styles.upper, { backgroundColor: color }]} />
      <View style={[styles.disc, styles.lower, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radii.full },
  upper: { width: '70%', top: '-12%', right: '-28%' },
  lower: { width: '55%', bottom: '-6%', left: '-26%' },
});
