import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../constants/theme';
import { useContainer } from '../../hooks/useContainer';
import type { MapProps } from '../../types/services';
import { Notice } from './Notice';
import { contentStyles } from './ScrollContent';

type MapPanelProps = MapProps & {
  /** What to use instead when there is no map. */
  unavailableMessage: string;
  /** Must give the map its size. */
  style: StyleProp<ViewStyle>;
};

export function MapPanel({ unavailableMessage, style, ...mapProps }: MapPanelProps) {
  const { MapView } = useContainer().services;
  const fallback = (
    <View style={[contentStyles.padded, styles.fallback]}>
      <Notice icon="map" title="The map is not available" message={unavailableMessage} />
    </View>
  );

  if (!MapView) return fallback;
  return (
    <ErrorBoundary fallback={fallback}>
      <View style={[styles.map, style]}>
        <MapView {...mapProps} />
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.line },
  fallback: { flexGrow: 0 },
});
