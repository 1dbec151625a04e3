import { StyleSheet, type TextStyle } from 'react-native';

import { getScaledTextStyle } from '../../constants/typography';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../Common/AppText';
import { fitFontSize, getBalancedWidth } from './textFitting';

/** The share of the step's height that the title may take. The rest is for its detail and button. */
const MAX_HEIGHT_RATIO = 0.26;

type InstructionTitleProps = {
  title: string;
  color: string;
  align: TextStyle['textAlign'];
  /** The part of the step's width that padding and icons take. */
  horizontalInset: number;
};

export function InstructionTitle({ title, color, align, horizontalInset }: InstructionTitleProps) {
  const { width, height } = useStepArea();
  const preferredStyle = getScaledTextStyle('instruction', useTextScale());
  const lineHeightRatio = preferredStyle.lineHeight / preferredStyle.fontSize;
  const availableWidth = width - horizontalInset;
  const fontSize = fitFontSize(title, {
    maxFontSize: preferredStyle.fontSize,
    lineHeightRatio,
    width: availableWidth,
    height: height * MAX_HEIGHT_RATIO,
  });
  const maxWidth = align === 'center' ? getBalancedWidth(title, fontSize, availableWidth) : availableWidth;

  return (
    <AppText
      role="heading"
      variant="instruction"
      color={color}
      align={align}
      style={[styles.title, { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio), maxWidth }]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'center' },
});
