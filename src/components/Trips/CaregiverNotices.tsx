import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatScheduleDate } from '../../controllers/Transit/formatTransit';
import type { CaregiverNoticeKind } from '../../hooks/Trips/useCaregiverNotices';
import { useIsCaregiverMode, useSchedule } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContainer } from '../../hooks/useContainer';
import { useSaveAction } from '../../hooks/useSaveAction';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';

type CaregiverNoticesProps = { kinds: CaregiverNoticeKind[] };

/** Shown without the PIN too, since a caregiver may rarely enter it. */
export function CaregiverNotices({ kinds }: CaregiverNoticesProps) {
  const { data } = useContainer();
  const navigation = useAppNavigation();
  const isCaregiverMode = useIsCaregiverMode();
  const endDate = formatScheduleDate(useSchedule().getInfo().endDate);
  const { runSave } = useSaveAction();

  if (kinds.length === 0) return null;
  return (
    <View style={styles.notices}>
      {kinds.includes('quarantine') && (
        <Notice
          icon="alert-circle"
          title="Something saved did not open"
          message="Caregiver: check the trips, helpers and settings, and add back what is missing."
        >
          {isCaregiverMode && (
            <Button
              label="I have checked"
              variant="outlined"
              color={colors.ink}
              onPress={() => runSave(data.dismissQuarantineNotice)}
            />
          )}
        </Notice>
      )}
      {kinds.includes('expiringSoon') && (
        <Notice icon="calendar" title="Update NextBell soon" message={`Its bus times end on ${endDate}.`} />
      )}
      {kinds.includes('expired') && (
        <Notice
          icon="calendar"
          title="The bus times are out of date"
          message="Update NextBell to see them again. We can still tell you when to get off."
        />
      )}
      {kinds.includes('noHelper') && (
        <Notice
          icon="person-add"
          title="No helper to call yet"
          message="Caregiver: add someone the rider can call or text."
        >
          <Button
            label="Add a helper"
            variant="outlined"
            color={colors.ink}
            onPress={() => navigation.navigate('HelperEditor', {})}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
