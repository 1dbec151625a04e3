import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { spacing } from '../../src/constants/theme';
import type { MapProps } from '../../src/types/services';
import type { Basemap } from './basemap';
import { type Camera, createProjection, fitCamera, type Projection, type Size } from './mapCamera';
import { MapDrawing } from './MapDrawing';
import { MapPin } from './MapPin';
import { ZoomButton } from './ZoomButton';

const LAND_COLOR = '#EBEFF2';
const MAX_PRESS_MOVEMENT = 6;

type Drag = { pageX: number; pageY: number; projection: Projection; hasMoved: boolean };

type SvgMapProps = MapProps & { basemap: Basemap };

export function SvgMap({
  focus,
  markers,
  onMarkerPress,
  onMapPress,
  onCenterChange,
  ...layers
}: SvgMapProps) {
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  // The user's camera holds until the values in `focus` change.
  const [userView, setUserView] = useState<{ camera: Camera; focusKey: string } | null>(null);
  const dragRef = useRef<Drag | null>(null);

  const focusKey = focus.map(({ lat, lon }) => `${lat},${lon}`).join(' ');
  const fittedCoordinates = focus.length > 0 ? focus : layers.basemap.busStreets.flat();
  const camera = userView?.focusKey === focusKey ? userView.camera : fitCamera(fittedCoordinates, size);
  const projection = createProjection(camera, size);

  function moveCamera(changes: Partial<Camera>) {
    setUserView({ camera: { ...camera, ...changes }, focusKey });
  }

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    dragRef.current = { pageX, pageY, projection, hasMoved: false };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const drag = dragRef.current;
    if (!drag) return;
    const [deltaX, deltaY] = [pageX - drag.pageX, pageY - drag.pageY];
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) > MAX_PRESS_MOVEMENT;
    if (!drag.hasMoved) return;
    moveCamera({
      center: drag.projection.toCoordinate({ x: size.width / 2 - deltaX, y: size.height / 2 - deltaY }),
    });
  }

  function finishDrag({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    if (dragRef.current?.hasMoved) onCenterChange?.(camera.center);
    else onMapPress?.(projection.toCoordinate({ x: locationX, y: locationY }));
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapDrawing {...layers} projection={projection} />
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        onResponderRelease={finishDrag}
      />
      {markers.map((marker) => {
        const point = projection.toScreenPoint(marker);
        if (!projection.isVisible(point)) return null;
        return <MapPin key={marker.id} marker={marker} point={point} onPress={onMarkerPress} />;
      })}
      <View style={styles.zoomButtons}>
        <ZoomButton
          label="Zoom in"
          icon="add"
          onPress={() => moveCamera({ metersPerPoint: camera.metersPerPoint / 2 })}
        />
        <ZoomButton
          label="Zoom out"
          icon="remove"
          onPress={() => moveCamera({ metersPerPoint: camera.metersPerPoint * 2 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none', backgroundColor: LAND_COLOR },
  zoomButtons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
