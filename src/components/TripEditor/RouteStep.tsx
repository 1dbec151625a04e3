import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getBoardingOptions, type BoardingOption } from '../../controllers/Transit/boardingOptions';
import type { EditorNotice } from '../../controllers/TripEditor/editorStart';
import { useSchedule } from '../../hooks/useAppData';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { RouteChoice } from './RouteChoice';
import { FooterButton } from '../Common/FooterButton';

type RouteStepProps = {
  header: ReactNode;
  notice: EditorNotice | null;
  boardStop: Stop;
  selectedOption: BoardingOption | null;
  onConfirm(option: BoardingOption): void;
  onChangeStop(): void;
};

export function RouteStep({
  header,
  notice,
  boardStop,
  selectedOption,
  onConfirm,
  onChangeStop,
}: RouteStepProps) {
  const schedule = useSchedule();
  const options = useMemo(() => getBoardingOptions(schedule, boardStop.id), [schedule, boardStop]);

  const listHeader = (
    <View style={styles.listHeader}>
      {notice && <Notice {...notice} isAnnounced />}
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {`Buses from ${boardStop.name}, stop ${boardStop.code}`}
      </AppText>
    </View>
  );
  const emptyState = (
    <StateCard icon="bus" title="No bus picks up here" message="Buses only let people off at this stop.">
      <Button label="Pick another stop" onPress={onChangeStop} />
    </StateCard>
  );

  return (
    <Screen
      header={header}
      footer={selectedOption && <FooterButton onPress={() => onConfirm(selectedOption)} />}
    >
      <FlatList
        data={options}
        contentContainerStyle={[contentStyles.padded, styles.list]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        renderItem={({ item: option }) => (
          <RouteChoice
            option={option}
            isSelected={option.key === selectedOption?.key}
            onPress={() => onConfirm(option)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  listHeader: { gap: spacing.lg },
});
