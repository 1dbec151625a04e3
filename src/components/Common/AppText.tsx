import { createContext, useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors } from '../../constants/theme';
import { getScaledTextStyle, MAX_TEXT_SCALE, type TextVariant } from '../../constants/typography';
import { useTextScale } from '../../hooks/useTextScale';

/** Limits the text scale of a whole subtree. */
export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE);

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  maxScale?: number;
};

export function AppText({
  variant = 'body',
  color = colors.ink,
  align,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const scale = Math.min(useTextScale(), maxScale, useContext(MaxTextScaleContext));
  return (
    <Text
      // `scale` already includes the phone's font scale.
      allowFontScaling={false}
      style={[getScaledTextStyle(variant, scale), { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
