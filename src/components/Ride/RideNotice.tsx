import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';
import { useRideNotice } from '../../hooks/Ride/useRideNotice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';

/** Unlike `Notice`, it puts the button beside the text, which leaves the height to the instruction. */
export function RideNotice() {
  const notice = useRideNotice();
  const isCompact = useIsCompactLayout();
  const isPressGuarded = useIsPressGuarded(notice?.message ?? '');
  useAnnouncement(notice?.message);
  if (!notice) return null;

  return (
    <View style={styles.notice}>
      {!(isCompact && notice.action) && <Icon name={notice.icon} color={colors.ink} />}
      <AppText variant="captionStrong" maxScale={FIXED_BAR_MAX_TEXT_SCALE} style={styles.message}>
        {notice.message}
      </AppText>
      {notice.action && (
        <Button
          {...notice.action}
          color={colors.navy}
          size="large"
          maxTextScale={1}
          isDisabled={isPressGuarded}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.notice,
  },
  message: { flex: 1 },
});
