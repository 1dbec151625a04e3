import { useState } from 'react';

import { URGENT_KINDS } from '../../constants/instructions';
import { LOCATION_PROBLEMS } from '../../constants/locationProblems';
import { resolveLocationProblem } from '../../controllers/Location/locationAccess';
import type { IconName } from '../../types/icon';
import type { RideView, RideWarning } from '../../types/rideControllers';
import { runIgnoringErrors } from '../../utils/async';
import { useContainer } from '../useContainer';
import { useRideView } from './useRideView';

type NoticeKind = RideWarning | 'weakSignal';

const REMEDY_LABELS = { enableLocation: 'Turn on', retryTracking: 'Try again', dismiss: 'OK' };

type NoticeContent = { icon: IconName; message: string; remedy?: keyof typeof REMEDY_LABELS };

const NOTICES: Record<NoticeKind, NoticeContent> = {
  locationOff: { icon: 'location', message: LOCATION_PROBLEMS.locationOff.title, remedy: 'enableLocation' },
  locationDenied: {
    icon: 'location',
    message: LOCATION_PROBLEMS.locationDenied.title,
    remedy: 'enableLocation',
  },
  locationApproximate: {
    icon: 'location',
    message: LOCATION_PROBLEMS.locationApproximate.title,
    remedy: 'enableLocation',
  },
  trackingFailed: { icon: 'location', message: 'NextBell cannot follow your trip.', remedy: 'retryTracking' },
  lowBattery: { icon: 'battery-dead', message: 'Low battery. Tell the driver your stop.', remedy: 'dismiss' },
  keepAppOpen: {
    icon: 'phone-portrait',
    message: 'Keep NextBell open to get your alerts.',
    remedy: 'dismiss',
  },
  notificationsOff: {
    icon: 'notifications-off',
    message: 'Notifications are off. Keep NextBell open.',
    remedy: 'dismiss',
  },
  saveFailed: {
    icon: 'phone-portrait',
    message: 'The phone may be full. Keep NextBell open.',
    remedy: 'dismiss',
  },
  weakSignal: { icon: 'locate', message: 'Finding your place… Ask the driver when to get off.' },
};

/** An urgent instruction hides every warning, except one that explains why fixes have stopped. */
function selectNoticeKind({ status, warnings }: RideView, dismissedKinds: NoticeKind[]): NoticeKind | null {
  const isUrgent = URGENT_KINDS.includes(status.instructionKind);
  const trackingWarning = warnings.find((warning) => NOTICES[warning].remedy !== 'dismiss');
  if (trackingWarning && (!isUrgent || status.isSignalWeak)) return trackingWarning;
  if (status.isSignalWeak && status.instructionKind !== 'weakSignal') return 'weakSignal';
  return isUrgent ? null : (warnings.find((warning) => !dismissedKinds.includes(warning)) ?? null);
}

/** The one notice to show above the instruction, with its next step. */
export function useRideNotice() {
  const { ride, services } = useContainer();
  const [dismissedKinds, setDismissedKinds] = useState<NoticeKind[]>([]);
  const kind = useRideView((view) => selectNoticeKind(view, dismissedKinds));
  if (!kind) return null;
  const { icon, message, remedy } = NOTICES[kind];

  const applyRemedy = async () => {
    if (remedy === 'dismiss') {
      setDismissedKinds([...dismissedKinds, kind]);
      return;
    }
    if (remedy === 'enableLocation') await runIgnoringErrors(() => resolveLocationProblem(services));
    await runIgnoringErrors(() => ride.resumeRide());
  };

  return { icon, message, action: remedy && { label: REMEDY_LABELS[remedy], onPress: applyRemedy } };
}
