import { useMemo, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { spacing } from '../../constants/theme';
import {
  findCheckpointProblems,
  moveCheckpoint,
  sortCheckpoints,
} from '../../controllers/TripEditor/checkpointOrder';
import type { EditorNotice } from '../../controllers/TripEditor/editorStart';
import type { EditorStep } from '../../controllers/TripEditor/editorSteps';
import { hasShortLastSegment } from '../../controllers/TripEditor/legRoute';
import { useLegRoute } from '../../hooks/TripEditor/useLegRoute';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { requestConfirmation, showMessage } from '../../stores/dialogStore';
import { setDraftCheckpoints } from '../../stores/tripDraftStore';
import type { CheckpointDraft } from '../../types/records';
import type { TripLeg } from '../../types/transit';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { CheckpointRow } from './CheckpointRow';
import { SectionTitle } from './SectionTitle';
import { FooterButton } from '../Common/FooterButton';
import { TripSummary } from './TripSummary';

const OFF_ROUTE_NOTICE = {
  title: 'A checkpoint is off the route',
  message: 'The bus does not pass it on this trip. Tap it to move it, or delete it.',
};
const OUT_OF_ORDER_NOTICE = {
  title: 'The ride would skip a checkpoint',
  message: 'The bus passes these checkpoints in a different order.',
};
const SHORT_SEGMENT_NOTICE = {
  title: 'The last two stops are very close',
  message: 'The bell alert may come late. Choose another stop, or practice showing the driver card.',
};
const SORT_LABEL = 'Sort by route';
const DRAGGED_ROW_SCALE = 1.03;

type ReviewStepProps = {
  header: ReactNode;
  notice: EditorNotice | null;
  name: string;
  leg: TripLeg;
  checkpoints: CheckpointDraft[];
  isSaving: boolean;
  onChangeStep(step: EditorStep): void;
  onSave(): void;
};

export function ReviewStep({
  header,
  notice,
  name,
  leg,
  checkpoints,
  isSaving,
  onChangeStep,
  onSave,
}: ReviewStepProps) {
  const navigation = useAppNavigation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { line, stops } = useLegRoute(leg);
  const problems = useMemo(() => findCheckpointProblems(line, checkpoints), [line, checkpoints]);
  const isAnyOffRoute = [...problems.values()].includes('offRoute');
  const isAnyOutOfOrder = [...problems.values()].includes('outOfOrder');

  const sortByRoute = () => setDraftCheckpoints(sortCheckpoints(line, checkpoints));

  function handleMove(checkpoint: CheckpointDraft, toIndex: number) {
    setDraftCheckpoints(moveCheckpoint(checkpoints, checkpoint, toIndex));
    AccessibilityInfo.announceForAccessibility(`Now ${toIndex + 1} of ${checkpoints.length}`);
  }

  // The notices can be scrolled out of view, so a refused save repeats them in a dialog.
  async function handleSave() {
    if (isAnyOffRoute) return showMessage(OFF_ROUTE_NOTICE);
    if (!isAnyOutOfOrder) return onSave();
    const dialog = { ...OUT_OF_ORDER_NOTICE, confirmLabel: SORT_LABEL, cancelLabel: 'Keep editing' };
    if (await requestConfirmation(dialog)) sortByRoute();
  }

  return (
    <Screen
      header={header}
      footer={<FooterButton label="Save trip" isBusy={isSaving} onPress={handleSave} />}
    >
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyles.padded}>
        {notice && <Notice {...notice} isAnnounced />}
        <TripSummary name={name} leg={leg} stopCount={stops.length - 1} onChangeStep={onChangeStep} />
        {hasShortLastSegment(stops) && <Notice {...SHORT_SEGMENT_NOTICE} icon="notifications" />}
        <SectionTitle
          icon="eye"
          title="Checkpoints"
          hint={
            checkpoints.length === 0
              ? 'Optional. Landmarks on the way show the rider that all is well.'
              : 'Tap one to change it.'
          }
        />
        {checkpoints.length > 0 && (
          <Sortable.Grid
            data={checkpoints}
            rowGap={spacing.md}
            customHandle
            overDrag="vertical"
            activeItemScale={DRAGGED_ROW_SCALE}
            scrollableRef={scrollRef}
            onDragEnd={({ data }) => setDraftCheckpoints(data)}
            renderItem={({ item: checkpoint, index }) => (
              <CheckpointRow
                checkpoint={checkpoint}
                index={index}
                checkpointCount={checkpoints.length}
                problem={problems.get(checkpoint.id)}
                onEdit={() => navigation.navigate('CheckpointEditor', { checkpointId: checkpoint.id })}
                onMove={(toIndex) => handleMove(checkpoint, toIndex)}
              />
            )}
          />
        )}
        {isAnyOffRoute && <Notice {...OFF_ROUTE_NOTICE} icon="warning" isAnnounced />}
        {isAnyOutOfOrder && (
          <Notice {...OUT_OF_ORDER_NOTICE} icon="warning" isAnnounced>
            <Button label={SORT_LABEL} icon="swap-vertical" onPress={sortByRoute} />
          </Notice>
        )}
        <Button
          label="Add checkpoint"
          icon="add"
          variant="outlined"
          onPress={() => navigation.navigate('CheckpointEditor', {})}
        />
      </Animated.ScrollView>
    </Screen>
  );
}
