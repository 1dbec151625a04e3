import type { PermissionKind } from '../../controllers/Settings/describePermissions';
import type { IconName } from '../../types/icon';

type PermissionText = {
  icon: IconName;
  name: string;
  benefit: string;
  explanation: string;
  /** What to choose in the system prompt, whose wording differs between iOS and Android. */
  promptAdvice: string;
  consequence: string;
};

export const PERMISSION_TEXTS: Record<PermissionKind, PermissionText> = {
  location: {
    icon: 'location',
    name: 'Location',
    benefit: 'Know when to ring the bell',
    explanation: 'NextBell follows the bus with the phone’s location.',
    promptAdvice: 'Choose “While using the app”, and keep “Precise” on.',
    consequence: 'NextBell cannot guide a ride without it.',
  },
  backgroundLocation: {
    icon: 'phone-portrait',
    name: 'Location always',
    benefit: 'Alerts in your pocket',
    explanation: 'NextBell uses location with the screen off, only during a ride.',
    promptAdvice: 'Choose “Always” or “Allow all the time”.',
    consequence: 'The app must stay open during a ride, so the screen stays on.',
  },
  notifications: {
    icon: 'notifications',
    name: 'Notifications',
    benefit: 'Alerts on the lock screen',
    explanation: 'See when to ring the bell and when to get off.',
    promptAdvice: 'Choose “Allow”.',
    consequence: 'Alerts still sound and vibrate, but their words show only in the app.',
  },
};
