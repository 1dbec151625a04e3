import { StyleSheet, View } from 'react-native';

import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';

type PressGuardOverlayProps = { contentKey?: string };

/** Briefly covers its parent when the content is new, so that a double tap cannot press what has just appeared. */
export function PressGuardOverlay({ contentKey = '' }: PressGuardOverlayProps) {
  if (!useIsPressGuarded(contentKey)) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
