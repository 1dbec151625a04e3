import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  type Details,
  type MapPressEvent,
  type MapStyleElement,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { borderWidths, colors, durationsMs } from '../constants/theme';
import type { MapProps } from '../types/services';
import { DeviceMapPin } from './DeviceMapPin';
import { computeRegion, toCoordinate, toLatLng } from './mapRegion';

const RIDER_IMAGE: number = require('../../assets/map/rider.png');
const ROUTE_LINE_WIDTH = 8;

// For Google Maps. Apple Maps uses `showsPointsOfInterests` instead.
const QUIET_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: colors.line }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.white }] },
];

export function DeviceMapView({
  focus,
  markers,
  routeLine,
  circle,
  riderPosition,
  bottomInset = 0,
  onMarkerPress,
  onMapPress,
  onCenterChange,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  const focusRegion = computeRegion(focus);
  const [initialRegion] = useState(focusRegion);
  const fittedRegionRef = useRef(initialRegion);
  // Apple Maps does not say whether a gesture caused a region change.
  const hasDraggedRef = useRef(false);

  useEffect(() => {
    // Comparing values keeps a re-render from undoing the user's own panning.
    if (!isReady || !focusRegion || shallow(focusRegion, fittedRegionRef.current)) return;
    fittedRegionRef.current = focusRegion;
    mapRef.current?.animateToRegion(focusRegion, isMotionReduced ? 0 : durationsMs.slow);
  }, [focusRegion, isMotionReduced, isReady]);

  function handleDrag() {
    hasDraggedRef.current = true;
  }

  function handleRegionChange(region: Region, { isGesture }: Details) {
    if (isGesture || hasDraggedRef.current) onCenterChange?.(toCoordinate(region));
    hasDraggedRef.current = false;
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onMapPress?.(toCoordinate(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Android throws if padding is set before the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      userInterfaceStyle="light"
      customMapStyle={QUIET_MAP_STYLE}
      showsPointsOfInterests={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={handleDrag}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {routeLine && (
        <Polyline
          coordinates={routeLine.map(toLatLng)}
          strokeColor={colors.brand}
          strokeWidth={ROUTE_LINE_WIDTH}
        />
      )}
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusM}
          fillColor={colors.brandDisc}
          strokeColor={colors.brand}
          strokeWidth={borderWidths.thick}
        />
      )}
      {riderPosition && (
        <Marker
          coordinate={toLatLng(riderPosition)}
          image={RIDER_IMAGE}
          anchor={{ x: 0.5, y: 0.5 }}
          title="You are here"
          accessibilityLabel="You are here"
        />
      )}
      {markers.map((marker) => (
        <DeviceMapPin key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}
