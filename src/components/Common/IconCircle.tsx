import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const ICON_TO_CIRCLE_RATIO = 0.54;

type IconCircleProps = { name: IconName; size?: number; color?: string; backgroundColor?: string };

export function IconCircle({
  name,
  size = circleSizes.sm,
  color = colors.white,
  backgroundColor = colors.brand,
}: IconCircleProps) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={color} size={Math.round(size * ICON_TO_CIRCLE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
