import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
  // A tap on the map leaves the view alone. A checkpoint that is off the route opens on the whole route.
  const [focusPosition, setFocusPosition] = useState(() =>
    position && !describeOffRoute(line, position, radiusM) ? position : undefined,
  );
  const { status, requestPosition, cancelRequest } = useCurrentPosition((currentPosition) => {
    setFocusPosition(describeOffRoute(line, currentPosition, radiusM) ? undefined : currentPosition);
    onPositionChange(currentPosition);
  });

  const error = position ? describeOffRoute(line, position, radiusM) : missingPositionError;
  const positionText = position && !error ? `Near ${findNearestStop(route, position).name}` : undefined;
  useAnnouncement(positionText);

  function handleMapPress(pressedPosition: Coordinate) {
    cancelRequest();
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
      <RadiusSlider radiusM={radiusM} onChange={onRadiusChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
