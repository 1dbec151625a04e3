import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import {
  borderWidths,
  circleSizes,
  colors,
  radii,
  shadows,
  spacing,
  targetSizes,
} from '../../constants/theme';
import type { CheckpointProblem } from '../../controllers/TripEditor/checkpointOrder';
import { deleteCheckpoint } from '../../hooks/TripEditor/deleteCheckpoint';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { CheckpointDraft } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Icon } from '../Common/Icon';
import { Photo } from '../Common/Photo';
import { Touchable } from '../Common/Touchable';
import { RowAction } from './RowAction';

const PROBLEM_LABELS: Record<CheckpointProblem, string> = {
  offRoute: 'Off the route',
  outOfOrder: 'Out of order',
};

type CheckpointRowProps = {
  checkpoint: CheckpointDraft;
  index: number;
  checkpointCount: number;
  problem: CheckpointProblem | undefined;
  onEdit(): void;
  onMove(toIndex: number): void;
};

export function CheckpointRow({
  checkpoint,
  index,
  checkpointCount,
  problem,
  onEdit,
  onMove,
}: CheckpointRowProps) {
  const { description, photoFile, side } = checkpoint;
  const isCompact = useIsCompactLayout();
  const problemSuffix = problem ? `. ${PROBLEM_LABELS[problem]}` : '';

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={`Checkpoint ${index + 1}: ${description}, on the ${side}${problemSuffix}`}
          accessibilityHint="Opens it for editing"
          onPress={onEdit}
          style={[styles.summary, isCompact && styles.compactSummary]}
        >
          <Photo photoFile={photoFile} subject="landmark" style={styles.photo} />
          <View style={styles.texts}>
            <AppText variant="captionStrong" color={colors.brandStrong}>{`Checkpoint ${index + 1}`}</AppText>
            <AppText variant="bodyStrong">{description}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {`On the ${side}`}
            </AppText>
            {problem && <Chip label={PROBLEM_LABELS[problem]} tone="notice" icon="warning" />}
          </View>
        </Touchable>
        {checkpointCount > 1 && (
          <Sortable.Handle>
            <View aria-hidden testID="drag-handle" style={styles.handle}>
              <Icon name="reorder-three" color={colors.textSecondary} />
            </View>
          </Sortable.Handle>
        )}
      </View>
      <View style={styles.actions}>
        <RowAction
          label="Up"
          accessibilityLabel={`Move up: ${description}`}
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <RowAction
          label="Down"
          accessibilityLabel={`Move down: ${description}`}
          icon="arrow-down"
          isDisabled={index === checkpointCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <RowAction
          label="Delete"
          accessibilityLabel={`Delete: ${description}`}
          icon="trash"
          color={colors.red}
          onPress={() => deleteCheckpoint(checkpoint)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel, backgroundColor: colors.white, boxShadow: shadows.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  compactSummary: { flexDirection: 'column', alignItems: 'stretch' },
  photo: { width: circleSizes.xl, height: circleSizes.lg, borderRadius: radii.control },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: targetSizes.minimum,
    height: targetSizes.rider,
  },
  actions: { flexDirection: 'row', borderTopWidth: borderWidths.thin, borderTopColor: colors.line },
});
