import { StyleSheet, View } from 'react-native';

import { HELP_MESSAGES, NO_HELPER_TEXT, PRESET_MESSAGES } from '../../constants/helpMessages';
import { colors, spacing } from '../../constants/theme';
import { useHelperContact } from '../../hooks/Help/useHelperContact';
import { useHelpers } from '../../hooks/useAppData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Helper, HelpMessageKind } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { IconCircle } from '../Common/IconCircle';
import { Notice } from '../Common/Notice';
import { ChoiceRow } from './ChoiceRow';
import { EmergencyButton } from './EmergencyButton';
import { HelperContactCard } from './HelperContactCard';

type HelpChoicesProps = { onShowDriver(): void };

export function HelpChoices({ onShowDriver }: HelpChoicesProps) {
  const [primary, ...others] = useHelpers();
  const isCompact = useIsCompactLayout();
  const { callHelper, textHelper, pendingText } = useHelperContact();

  function isTextPending(helper: Helper, kind: HelpMessageKind) {
    return pendingText?.helperId === helper.id && pendingText.kind === kind;
  }

  function renderContactCard(helper: Helper) {
    return (
      <HelperContactCard
        key={helper.id}
        helper={helper}
        isTextPending={isTextPending(helper, 'location')}
        onCall={() => callHelper(helper)}
        onText={() => textHelper(helper, 'location')}
      />
    );
  }

  return (
    <View style={styles.choices}>
      {primary ? (
        <>
          {renderContactCard(primary)}
          <View style={styles.group}>
            <AppText role="heading" variant="label">
              {isCompact ? 'Send a message' : `Send ${primary.name} a message`}
            </AppText>
            {PRESET_MESSAGES.map(({ kind, icon, color }) => (
              <ChoiceRow
                key={kind}
                label={HELP_MESSAGES[kind]}
                picture={<IconCircle name={icon} backgroundColor={color} />}
                isBusy={isTextPending(primary, kind)}
                onPress={() => textHelper(primary, kind)}
              />
            ))}
          </View>
        </>
      ) : (
        <Notice icon="people" {...NO_HELPER_TEXT} />
      )}
      <Button
        label="Show the driver"
        icon="id-card"
        color={colors.navy}
        size="large"
        onPress={onShowDriver}
      />
      {others.length > 0 && (
        <View style={styles.group}>
          <AppText role="heading" variant="label">
            More helpers
          </AppText>
          {others.map(renderContactCard)}
        </View>
      )}
      <EmergencyButton />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.lg },
  group: { gap: spacing.sm },
});
