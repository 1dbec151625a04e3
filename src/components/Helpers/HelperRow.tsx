import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatPhone } from '../../controllers/Helpers/phoneNumbers';
import type { Helper } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { HelperSummary } from './HelperSummary';

type HelperRowProps = { helper: Helper; onPress(): void };

export function HelperRow({ helper, onPress }: HelperRowProps) {
  const phone = formatPhone(helper.phone);
  return (
    <Touchable
      label={`Edit ${helper.name}, ${phone}${helper.isPrimary ? ', main helper' : ''}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <HelperSummary helper={helper}>
          <AppText variant="caption" color={colors.textSecondary}>
            {phone}
          </AppText>
        </HelperSummary>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
