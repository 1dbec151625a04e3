import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import type { DevEnvironment } from '../createDevEnvironment';
import { DevBar } from './DevBar';

const isMenuHidden =
  Platform.OS === 'web' && new URLSearchParams(window.location.search).get('devMenu') === 'hidden';

type DevRootProps = { environmentPromise: Promise<DevEnvironment> };

/** The bar takes the top inset, and the app's own provider then measures none. */
export function DevRoot({ environmentPromise }: DevRootProps) {
  const environment = use(environmentPromise);
  // Nothing in the app subscribes to these services, so a change remounts it.
  const appKey = useStore(environment.store, ({ switches }) =>
    [switches.map, switches.photos, switches.rendering].join(),
  );

  return (
    <SafeAreaProvider>
      {!isMenuHidden && <DevBar environment={environment} />}
      <View style={styles.app}>
        <App key={appKey} container={environment.controls.container} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
