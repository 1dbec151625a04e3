import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { splitStepActions, type StepAction } from '../../hooks/Ride/stepActions';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import type { IconName } from '../../types/icon';
import { Card } from '../Common/Card';
import { DetailScroll } from './DetailScroll';
import { InstructionDetail } from './InstructionDetail';
import { InstructionTitle } from './InstructionTitle';
import { StepButtons } from './StepButtons';
import { StepIcon } from './StepIcon';
import type { StepPalette } from './stepPalettes';

type BannerStepProps = {
  icon: IconName;
  title: string;
  detail: string;
  palette: StepPalette;
  actions: StepAction[];
  isPressGuarded: boolean;
  /** The content of the white panel. */
  children: ReactNode;
};

/** An icon and the instruction on the gradient, above a panel that ends in the step's buttons. */
export function BannerStep({
  icon,
  title,
  detail,
  palette,
  actions,
  isPressGuarded,
  children,
}: BannerStepProps) {
  const { fixedButtonCount, isDense } = useStepArea();
  const { fixedActions, scrollingActions } = splitStepActions(actions, fixedButtonCount);
  const hasActions = actions.length > 0;
  const buttonProps = { color: palette.accent, isDisabled: isPressGuarded };

  return (
    <>
      <StepIcon name={icon} palette={palette} />
      <InstructionTitle title={title} color={palette.text} align="center" horizontalInset={0} />
      <DetailScroll key={title} style={styles.scroll} contentContainerStyle={styles.scrollContent}>
        <InstructionDetail detail={detail} color={palette.text} />
        <Card style={[styles.panel, isDense && styles.densePadding, hasActions && styles.panelAboveButtons]}>
          {children}
          <StepButtons actions={scrollingActions} {...buttonProps} />
        </Card>
      </DetailScroll>
      {hasActions && (
        <View style={[styles.buttons, isDense && styles.densePadding]}>
          <StepButtons actions={fixedActions} {...buttonProps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { marginTop: spacing.sm },
  scrollContent: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  panel: { gap: spacing.sm },
  densePadding: { padding: spacing.md },
  // The buttons overlap the panel's square end, so that the two read as one card.
  panelAboveButtons: { paddingBottom: radii.panel, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  buttons: {
    gap: spacing.sm,
    marginTop: -radii.panel,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
