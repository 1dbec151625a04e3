import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { useHelpers } from '../../hooks/useAppData';
import { AppText } from '../Common/AppText';
import { Avatar } from '../Common/Avatar';

export function HelperPanel() {
  const [helper] = useHelpers();
  const { isDense } = useStepArea();
  if (!helper) return <AppText variant="captionStrong">A bus driver can help you.</AppText>;

  return (
    <View accessible style={styles.row}>
      <Avatar name={helper.name} photoFile={helper.photoFile} />
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.textSecondary}>
          Your helper
        </AppText>
        <AppText variant={isDense ? 'captionStrong' : 'heading'} numberOfLines={1}>
          {helper.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
