import { StyleSheet, type TextStyle } from 'react-native';

import { getScaledTextStyle } from '../../constants/typography';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../Common/AppText';
import { fitFontSize, getBalancedWidth } from '../../utils/textFitting';

/** The share of the step's height that the title may take. The rest is for its detail and button. */
const MAX_HEIGHT_RATIO = { standard: 0.26, long: 0.42 };
/** Up to this length a title stays on one line, which leaves room for the picture. */
const MAX_SINGLE_LINE_LENGTH = { standard: 11, shortArea: 16 };
/** Only a caregiver's arrival instruction is longer. */
const MAX_STANDARD_LENGTH = 30;

function getMaxHeight(title: string, stepHeight: number, lineHeight: number, isShort: boolean): number {
  if (title.length <= MAX_SINGLE_LINE_LENGTH[isShort ? 'shortArea' : 'standard']) return lineHeight;
  return stepHeight * MAX_HEIGHT_RATIO[title.length > MAX_STANDARD_LENGTH ? 'long' : 'standard'];
}

type InstructionTitleProps = {
  title: string;
  color: string;
  align: TextStyle['textAlign'];
  /** The part of the step's width that padding and icons take. */
  horizontalInset: number;
};

export function InstructionTitle({ title, color, align, horizontalInset }: InstructionTitleProps) {
  const { width, height, isShort } = useStepArea();
  const preferredStyle = getScaledTextStyle('instruction', useTextScale());
  const lineHeightRatio = preferredStyle.lineHeight / preferredStyle.fontSize;
  const availableWidth = width - horizontalInset;
  const fontSize = fitFontSize(title, {
    maxFontSize: preferredStyle.fontSize,
    lineHeightRatio,
    width: availableWidth,
    height: getMaxHeight(title, height, preferredStyle.lineHeight, isShort),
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
