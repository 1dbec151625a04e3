import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { EditorNotice } from '../../controllers/TripEditor/editorStart';
import { useStopSuggestions } from '../../hooks/TripEditor/useStopSuggestions';
import { useContainer } from '../../hooks/useContainer';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { SegmentedControl } from '../Common/SegmentedControl';
import { StateCard } from '../Common/StateCard';
import { TextField } from '../Common/TextField';
import { MapSelection } from './MapSelection';
import { FooterButton } from '../Common/FooterButton';
import { StopChoice } from './StopChoice';
import { StopPickerMap } from './StopPickerMap';

const MODES = [
  { value: 'search', label: 'Search' },
  { value: 'map', label: 'Map' },
] as const;

const EMPTY_STATES = {
  noMatch: { icon: 'search', title: 'No stop found', message: 'Check the spelling, or type fewer words.' },
  locating: { icon: 'locate', title: 'Finding stops near you', isLoading: true },
  noOrigin: {
    icon: 'bus',
    title: 'Find the first stop',
    message: 'Type its name, or the number on its sign.',
  },
} as const;

type BoardStopStepProps = {
  header: ReactNode;
  notice: EditorNotice | null;
  boardStop: Stop | null;
  originStop: Stop | null;
  onConfirm(stop: Stop): void;
};

export function BoardStopStep({ header, notice, boardStop, originStop, onConfirm }: BoardStopStepProps) {
  const [mode, setMode] = useState<'search' | 'map'>('search');
  const [query, setQuery] = useState('');
  const [selectedStop, setSelectedStop] = useState(boardStop);
  const nearStop = boardStop ?? originStop;
  const { stops, isSearching, isLocating, phonePosition } = useStopSuggestions(query, nearStop);

  const hasMap = useContainer().services.MapView !== null;

  const modeControl = hasMap && (
    <SegmentedControl label="Find a stop" options={MODES} value={mode} onChange={setMode} />
  );

  if (mode === 'map') {
    const footer = (
      <>
        <MapSelection stop={selectedStop} />
        <FooterButton isDisabled={!selectedStop} onPress={() => selectedStop && onConfirm(selectedStop)} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <View style={styles.mapControls}>{modeControl}</View>
        <StopPickerMap
          suggestedStops={stops}
          selectedStop={selectedStop}
          phonePosition={phonePosition}
          onSelect={setSelectedStop}
        />
      </Screen>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {notice && <Notice {...notice} isAnnounced />}
      {modeControl}
      <TextField
        label="Stop name or number"
        value={query}
        onChangeText={setQuery}
        placeholder="Example: Main and 1st"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {!isSearching && stops.length > 0 && (
        <AppText role="heading" variant="captionStrong" color={colors.textSecondary}>
          {`Stops near ${nearStop?.name ?? 'you'}`}
        </AppText>
      )}
    </View>
  );
  const blankQueryState = isLocating ? EMPTY_STATES.locating : EMPTY_STATES.noOrigin;

  return (
    // While searching, `boardStop` may not be in the list, so Next would be a blind choice.
    <Screen
      header={header}
      footer={!isSearching && boardStop && <FooterButton onPress={() => onConfirm(boardStop)} />}
    >
      <FlatList
        data={stops}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyles.padded, styles.list]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<StateCard {...(isSearching ? EMPTY_STATES.noMatch : blankQueryState)} />}
        renderItem={({ item: stop }) => (
          <StopChoice stop={stop} isSelected={stop.id === boardStop?.id} onPress={() => onConfirm(stop)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapControls: { padding: spacing.lg },
  list: { gap: spacing.md },
  listHeader: { gap: spacing.lg },
});
