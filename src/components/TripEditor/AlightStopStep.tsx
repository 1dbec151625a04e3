import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import type { BoardingOption } from '../../controllers/Transit/boardingOptions';
import { getItem } from '../../controllers/Transit/collections';
import type { EditorNotice } from '../../controllers/TripEditor/editorStart';
import { getAlightStatus } from '../../controllers/TripEditor/legSelection';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { FooterButton } from '../Common/FooterButton';
import { StopLineRow } from './StopLineRow';

/** More than a screen holds, so that the list is long enough to scroll on its first layout. */
const INITIAL_ROW_COUNT = 16;
const LIST_PADDING = spacing.lg;

type AlightStopStepProps = {
  header: ReactNode;
  notice: EditorNotice | null;
  option: BoardingOption;
  alightIndex: number | null;
  onSelect(stopIndex: number): void;
  onConfirm(): void;
};

/** Says why the stop cannot be selected, or returns null if it can. */
function explainRefusal(option: BoardingOption, stopIndex: number): string | null {
  const bus = `Bus ${option.route.shortName}`;
  const { name } = getItem(option.pattern.stops, stopIndex).stop;
  return {
    earlier: `${bus} passes ${name} before you get on. Pick a later stop.`,
    boarding: 'This is where you get on. Pick a later stop.',
    noDropOff: `${bus} does not let people off at ${name}. Pick another stop.`,
    selectable: null,
  }[getAlightStatus(option, stopIndex)];
}

export function AlightStopStep({
  header,
  notice,
  option,
  alightIndex,
  onSelect,
  onConfirm,
}: AlightStopStepProps) {
  const listRef = useRef<FlatList<number>>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const shownNotice = refusal === null ? notice : { message: refusal };

  // Rows vary in height, so the list cannot scroll to an index. It scrolls past its header instead,
  // which holds the earlier stops except the one that stays in view above the boarding stop.
  const stopIndexes = option.pattern.stops.map((_, index) => index);
  const headerRowCount = Math.max(0, option.boardIndex - 1);

  function scrollPastHeader({ nativeEvent }: LayoutChangeEvent) {
    if (headerRowCount === 0) return;
    listRef.current?.scrollToOffset({ offset: LIST_PADDING + nativeEvent.layout.height, animated: false });
  }

  function handlePress(stopIndex: number) {
    const explanation = explainRefusal(option, stopIndex);
    setRefusal(explanation);
    if (explanation === null) onSelect(stopIndex);
  }

  const renderRow = (stopIndex: number) => (
    <StopLineRow
      key={stopIndex}
      option={option}
      stopIndex={stopIndex}
      isSelected={stopIndex === alightIndex}
      onPress={() => handlePress(stopIndex)}
    />
  );

  return (
    <Screen header={header} footer={<FooterButton isDisabled={alightIndex === null} onPress={onConfirm} />}>
      {shownNotice && (
        <View style={styles.notice}>
          <Notice {...shownNotice} maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} isAnnounced />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={stopIndexes.slice(headerRowCount)}
        keyExtractor={String}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View onLayout={scrollPastHeader}>{stopIndexes.slice(0, headerRowCount).map(renderRow)}</View>
        }
        renderItem={({ item }) => renderRow(item)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  list: { padding: LIST_PADDING },
});
