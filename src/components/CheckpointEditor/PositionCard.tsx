import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECKPOINT_RADIUS_M } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { describeOffRoute } from '../../controllers/TripEditor/checkpointForm';
import { findNearestStop, isAfterBell, type LegRoute } from '../../controllers/TripEditor/legRoute';
import { useCurrentPosition } from '../../hooks/TripEditor/useCurrentPosition';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Coordinate } from '../../types/geo';
import type { TripLeg } from '../../types/transit';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { FieldError } from '../Common/FieldError';
import { Notice } from '../Common/Notice';
import { SectionTitle } from '../TripEditor/SectionTitle';
import { CheckpointMap } from './CheckpointMap';
import { PositionProblemNotice } from './PositionProblemNotice';
import { RadiusSlider } from './RadiusSlider';

type PositionCardProps = {
  leg: TripLeg;
  route: LegRoute;
  position: Coordinate | undefined;
  radiusM: number;
  /** Shown while there is no `position`. */
  missingPositionError: string | undefined;
  onPositionChange(position: Coordinate): void;
  onRadiusChange(radiusM: number): void;
  onPickStop(): void;
};

/** Undefined for a position so far from `line` that zooming to it would hide the route. */
function getFocusPosition(line: Coordinate[], position: Coordinate): Coordinate | undefined {
  return describeOffRoute(line, position, CHECKPOINT_RADIUS_M.max) ? undefined : position;
}

export function PositionCard({
  leg,
  route,
  position,
  radiusM,
  missingPositionError,
  onPositionChange,
  onRadiusChange,
  onPickStop,
}: PositionCardProps) {
  const { line } = route;
  const [focusPosition, setFocusPosition] = useState(() => position && getFocusPosition(line, position));
  const { status, requestPosition, cancelRequest } = useCurrentPosition((currentPosition) => {
    setFocusPosition(getFocusPosition(line, currentPosition));
    onPositionChange(currentPosition);
  });

  const error = position ? describeOffRoute(line, position, radiusM) : missingPositionError;
  const positionText = position && !error ? `Near ${findNearestStop(route, position).name}` : undefined;
  useAnnouncement(positionText);

  function handleMapPress(pressedPosition: Coordinate) {
    cancelRequest();
    // The first tap zooms in, so that the radius is visible. Later taps leave the view alone.
    setFocusPosition(focusPosition ?? getFocusPosition(line, pressedPosition));
    onPositionChange(pressedPosition);
  }

  function handlePickStop() {
    cancelRequest();
    onPickStop();
  }

  return (
    <Card>
      <SectionTitle
        icon="location"
        title="Where is it?"
        hint={positionText ?? 'Mark a place beside the route.'}
      />
      <CheckpointMap
        leg={leg}
        line={line}
        position={position}
        radiusM={radiusM}
        focusPosition={focusPosition}
        onPress={handleMapPress}
      />
      <FieldError message={error} />
      <RadiusSlider radiusM={radiusM} onChange={onRadiusChange} />
      {position && isAfterBell(route, { ...position, radiusM }) && (
        <Notice
          icon="notifications"
          message="By here, the rider is told to ring the bell, so this checkpoint may not show. An earlier place works better."
          isAnnounced
        />
      )}
      <View style={styles.buttons}>
        <Button label="Pick a stop" icon="list" variant="outlined" onPress={handlePickStop} />
        <Button
          label={status === 'locating' ? 'Finding your position' : 'Use my position'}
          icon="locate"
          variant="outlined"
          isBusy={status === 'locating'}
          onPress={requestPosition}
        />
      </View>
      {status !== 'idle' && status !== 'locating' && <PositionProblemNotice problem={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
