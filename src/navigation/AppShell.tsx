import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DialogHost } from '../components/Common/DialogHost';
import { HelpHost } from '../components/Help/HelpHost';
import { RecoveryView } from '../components/Recovery/RecoveryView';
import { MAX_CONTENT_WIDTH } from '../constants/theme';
import { useHasRide } from '../hooks/useAppData';
import { useAppStartup } from '../hooks/useAppStartup';
import { useContainer } from '../hooks/useContainer';
import { useHelpStore } from '../stores/helpStore';
import { RootNavigator } from './RootNavigator';

/** Help and dialogs sit outside the error boundary, so that they work when a screen has failed. */
export function AppShell() {
  const { data, pin } = useContainer();
  const { hasStarted, loadApp } = useAppStartup();
  const dataStatus = useStore(data.store, (state) => state.status);
  const hasRide = useHasRide();
  const isHelpOpen = useHelpStore((state) => state.isOpen);

  useEffect(() => {
    if (hasStarted) void hideSplashScreen();
  }, [hasStarted]);

  function renderContent() {
    // A ride holds its own copy of the trip, so it continues when other data cannot be read.
    if (dataStatus === 'ready' || hasRide) return <RootNavigator />;
    if (dataStatus === 'loading') return null;
    return <RecoveryView problem={dataStatus} onRetry={loadApp} />;
  }

  if (!hasStarted) return null;
  return (
    <View style={styles.column} onTouchStart={pin.recordActivity}>
      {/* Unless `collapsable` is false, toggling `aria-hidden` re-parents the native stack on Android. */}
      <View collapsable={false} style={styles.fill} aria-hidden={isHelpOpen}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryView problem="renderError" onRetry={resetErrorBoundary} />
          )}
        >
          {renderContent()}
        </ErrorBoundary>
      </View>
      <HelpHost />
      <DialogHost />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  fill: { flex: 1 },
});
