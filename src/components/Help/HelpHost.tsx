import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { useCloseOnUrgentInstruction } from '../../hooks/Help/useCloseOnUrgentInstruction';
import { closeHelp, useHelpStore } from '../../stores/helpStore';
import { PressGuardOverlay } from '../Common/PressGuardOverlay';
import { HelpFallback } from './HelpFallback';
import { HelpViews } from './HelpViews';

/** Not a `Modal`, because iOS cannot present a dialog while a sibling modal is open. */
export function HelpHost() {
  const isOpen = useHelpStore((state) => state.isOpen);

  useCloseOnUrgentInstruction();
  useEffect(() => closeHelp, []);

  if (!isOpen) return null;
  return (
    <View role="dialog" aria-label="Help" onAccessibilityEscape={closeHelp} style={StyleSheet.absoluteFill}>
      <ErrorBoundary FallbackComponent={HelpFallback}>
        <HelpViews />
      </ErrorBoundary>
      <PressGuardOverlay />
    </View>
  );
}
