import { use, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import type { DevEnvironment } from '../createDevEnvironment';
import { applyViewFaults } from '../services/applyViewFaults';
import { DevBar } from './DevBar';

const isMenuHidden =
  Platform.OS === 'web' && new URLSearchParams(window.location.search).get('devMenu') === 'hidden';

type DevRootProps = { environmentPromise: Promise<DevEnvironment> };

/** The bar takes the top inset, and the app's own provider then measures none. */
export function DevRoot({ environmentPromise }: DevRootProps) {
  const environment = use(environmentPromise);
  const { store, controls } = environment;
  const map = useStore(store, ({ switches }) => switches.map);
  const photos = useStore(store, ({ switches }) => switches.photos);
  const rendering = useStore(store, ({ switches }) => switches.rendering);
  const container = useMemo(
    () => applyViewFaults(controls.container, { map, rendering }),
    [controls, map, rendering],
  );

  return (
    <SafeAreaProvider>
      {!isMenuHidden && <DevBar environment={environment} />}
      <View style={styles.app}>
        {/* Nothing in the app subscribes to these switches, so a change remounts it. */}
        <App key={[map, photos, rendering].join()} container={container} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
