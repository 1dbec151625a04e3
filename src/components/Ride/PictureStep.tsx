import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii, spacing } from '../../constants/theme';
import { splitStepActions, type StepAction } from '../../hooks/Ride/stepActions';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import type { IconName } from '../../types/icon';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { IconCircle } from '../Common/IconCircle';
import { DetailScroll } from './DetailScroll';
import { InstructionTitle } from './InstructionTitle';
import { StepButtons } from './StepButtons';
import type { StepPalette } from './stepPalettes';
import { StepPicture } from './StepPicture';

const TITLE_ICON_SIZE = circleSizes.lg - spacing.sm;

type PictureStepProps = {
  picture: ComponentProps<typeof StepPicture>;
  /** Shown beside the title, which is then centered. */
  titleIcon?: IconName;
  title: string;
  detail: string;
  palette: StepPalette;
  actions: StepAction[];
  isPressGuarded: boolean;
  /** A separate panel under the card, shown when there is room. */
  panel?: ReactNode;
  children?: ReactNode;
};

/** The instruction on a white card under a photo. */
export function PictureStep({
  picture,
  titleIcon,
  title,
  detail,
  palette,
  actions,
  isPressGuarded,
  panel,
  children,
}: PictureStepProps) {
  const { detailVariant, fixedButtonCount, isDense, isShort } = useStepArea();
  // The photo matters more than a button that Help also has.
  const shownActions = isShort ? actions.filter(({ effect }) => effect !== 'contact') : actions;
  const { fixedActions, scrollingActions } = splitStepActions(shownActions, fixedButtonCount);
  const align = titleIcon ? 'center' : 'left';
  const horizontalInset = 2 * spacing.lg + (titleIcon ? TITLE_ICON_SIZE + spacing.md : 0);
  const buttonProps = { color: palette.accent, isDisabled: isPressGuarded };

  return (
    <>
      <View style={styles.card}>
        <StepPicture {...picture} />
        <View style={styles.body}>
          <View style={[styles.titleRow, titleIcon && styles.centered]}>
            {titleIcon && (
              <IconCircle name={titleIcon} size={TITLE_ICON_SIZE} backgroundColor={palette.accent} />
            )}
            <InstructionTitle
              title={title}
              color={palette.accent}
              align="left"
              horizontalInset={horizontalInset}
            />
          </View>
          <DetailScroll key={title} contentContainerStyle={styles.scrollContent}>
            <AppText variant={detailVariant} align={align}>
              {detail}
            </AppText>
            {children}
            <StepButtons actions={scrollingActions} {...buttonProps} />
          </DetailScroll>
          <StepButtons actions={fixedActions} {...buttonProps} />
        </View>
      </View>
      {panel && !isDense && <Card style={styles.panel}>{panel}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center' },
  body: {
    flexShrink: 1,
    gap: spacing.sm,
    // Hides the seam that fractional heights leave under the picture.
    marginTop: -1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  centered: { justifyContent: 'center' },
  scrollContent: { gap: spacing.sm, paddingBottom: spacing.xs },
  panel: { gap: spacing.sm, marginTop: spacing.md },
});
