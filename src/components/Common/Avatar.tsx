import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';

type AvatarProps = { name: string; photoFile: string | null; size?: number };

export function Avatar({ name, photoFile, size = circleSizes.lg }: AvatarProps) {
  const [initial] = name.trim().toUpperCase();
  const fallback = initial ? (
    <AppText variant="title" color={colors.white} maxScale={1}>
      {initial}
    </AppText>
  ) : (
    <Icon name="person" color={colors.white} size={size / 2} />
  );

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <StoredImage photoFile={photoFile} fallback={fallback} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.brandStrong,
  },
});
