import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { describeHelpChoices } from '../../controllers/Help/describeHelpChoices';
import { useIsPractice } from '../../hooks/Help/useIsPractice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHelpers } from '../../hooks/useAppData';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { closeHelp } from '../../stores/helpStore';
import { AppText } from '../Common/AppText';
import { Notice } from '../Common/Notice';
import { ReadAloudButton } from '../Common/ReadAloudButton';
import { CloseHelpButton } from './CloseHelpButton';
import { HelpBackdrop } from './HelpBackdrop';
import { HelpChoices } from './HelpChoices';

// The library skips the animation under Reduce Motion.
const SLIDE_ANIMATION = { duration: durationsMs.slow };

type HelpSheetProps = { onShowDriver(): void };

export function HelpSheet({ onShowDriver }: HelpSheetProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const isPractice = useIsPractice();
  const readAloudButton = <ReadAloudButton text={describeHelpChoices(useHelpers(), isPractice)} />;

  useAnnouncement('Help');
  useBackHandler(closeHelp);

  return (
    <BottomSheet
      // By default a screen reader gets the whole sheet as one slider, and none of its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE_ANIMATION}
      backdropComponent={HelpBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      enableOverDrag={false}
      enablePanDownToClose
      topInset={insets.top + spacing.xxl}
      onClose={closeHelp}
      style={styles.sheet}
    >
      <BottomSheetScrollView stickyHeaderIndices={[0]}>
        <View>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              color={colors.brandStrong}
              maxScale={FIXED_BAR_MAX_TEXT_SCALE}
              style={styles.title}
            >
              Help
            </AppText>
            {!isCompact && readAloudButton}
            <CloseHelpButton />
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {isPractice && <Notice icon="school" title="Practice" message="Nobody gets a call or a text." />}
          {isCompact && readAloudButton}
          <HelpChoices onShowDriver={onShowDriver} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.white,
  },
  title: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
