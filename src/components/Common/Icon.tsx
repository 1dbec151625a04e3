import Ionicons from '@expo/vector-icons/Ionicons';

import { iconSizes } from '../../constants/theme';
import type { IconName } from '../../types/icon';

type IconProps = { name: IconName; color: string; size?: number };

/** Hidden from screen readers, because every icon has a word beside it. */
export function Icon({ name, color, size = iconSizes.md }: IconProps) {
  return <Ionicons name={name} color={color} size={size} allowFontScaling={false} aria-hidden />;
}
