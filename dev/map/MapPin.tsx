import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';

import { targetSizes } from '../../src/constants/theme';
import { PIN_IMAGES } from '../../src/services/mapPinImages';
import { PIN_HEIGHTS } from '../../src/services/mapPinSizes';
import type { MapMarker } from '../../src/types/services';
import type { ScreenPoint } from './mapCamera';

type MapPinProps = { marker: MapMarker; point: ScreenPoint; onPress?(markerId: string): void };

export function MapPin({ marker, point, onPress }: MapPinProps) {
  const imageHeight = PIN_HEIGHTS[marker.kind];
  const height = Math.max(imageHeight, targetSizes.minimum);
  const frame = { left: point.x - targetSizes.minimum / 2, top: point.y - height, height };
  const image = (
    <Image
      source={PIN_IMAGES[marker.kind]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ height: imageHeight }}
    />
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={marker.label} style={[styles.pin, styles.passive, frame]}>
        {image}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={marker.label}
      onPress={() => onPress(marker.id)}
      style={[styles.pin, frame]}
    >
      {image}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', width: targetSizes.minimum, justifyContent: 'flex-end' },
  passive: { pointerEvents: 'none' },
});
