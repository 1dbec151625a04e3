import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatPhone } from '../../controllers/Helpers/phoneNumbers';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Helper } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { PillButton } from '../Common/PillButton';
import { HelperSummary } from './HelperSummary';

type HelperRowProps = { helper: Helper; onEdit(): void };

export function HelperRow({ helper, onEdit }: HelperRowProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <View accessible style={!isCompact && styles.summary}>
        <HelperSummary helper={helper}>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatPhone(helper.phone)}
          </AppText>
        </HelperSummary>
      </View>
      <PillButton label="Edit" accessibilityLabel={`Edit ${helper.name}`} icon="pencil" onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
