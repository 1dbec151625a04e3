/** Every switch of the dev menu, with a label for each of its values. */
export const SWITCH_DEFINITIONS = {
  scenario: {
    label: 'Ride scenario',
    values: {
      normal: 'Normal',
      missedStop: 'Missed stop',
      wrongBus: 'Wrong bus',
      oppositeDirection: 'Opposite direction',
      weakSignal: 'Weak signal',
      signalLost: 'Signal lost',
      lateBus: 'Late bus',
    },
  },
  speed: {
    label: 'Ride speed',
    values: { pause: 'Pause', realTime: 'Real time', normal: 'Normal', fast: 'Fast' },
  },
  network: { label: 'Network', values: { online: 'Online', offline: 'Offline' } },
  feed: {
    label: 'Transit feed',
    values: { live: 'Live', timetable: 'Timetable only', slow: 'Slow', refusing: 'Refusing' },
  },
  locationPermission: {
    label: 'Location permission',
    values: {
      undetermined: 'Not asked',
      whileUsing: 'While using',
      always: 'Always',
      denied: 'Denied',
      blocked: 'Blocked',
      approximate: 'Approximate',
      servicesOff: 'Services off',
    },
  },
  locationAnswer: {
    label: 'Answer to the next location request',
    values: {
      always: 'Always',
      whileUsing: 'While using',
      approximate: 'Approximate',
      denied: 'Deny',
      blocked: 'Block',
    },
  },
  position: {
    label: 'Position',
    values: {
      downtown: 'Downtown',
      noStopNearby: 'No stop nearby',
      outsideCity: 'Outside the city',
      noFix: 'No fix',
    },
  },
  tracking: { label: 'Location tracking', values: { working: 'Working', failing: 'Fails to start' } },
  notifications: {
    label: 'Notification permission',
    values: { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied', blocked: 'Blocked' },
  },
  notificationAnswer: {
    label: 'Answer to the next notification request',
    values: { granted: 'Allow', denied: 'Deny', blocked: 'Block' },
  },
  camera: {
    label: 'Camera',
    values: { granted: 'Granted', denied: 'Denied', blocked: 'Blocked', failing: 'Fails to start' },
  },
  battery: { label: 'Battery', values: { charged: '80%', low: '10%' } },
  map: { label: 'Map', values: { available: 'Available', unavailable: 'Unavailable' } },
  otherApps: {
    label: 'Phone, messages and sharing',
    values: { available: 'Available', unavailable: 'Unavailable' },
  },
  storage: {
    label: 'Storage',
    values: { working: 'Working', writeFailure: 'Write failure', readFailure: 'Read failure' },
  },
  photos: { label: 'Photo files', values: { present: 'Present', missing: 'Missing' } },
  rendering: { label: 'Rendering', values: { working: 'Working', failing: 'Render error' } },
} as const;

export type SwitchName = keyof typeof SWITCH_DEFINITIONS;

export type DevSwitches = { [Name in SwitchName]: keyof (typeof SWITCH_DEFINITIONS)[Name]['values'] };

/** A fresh install on a working phone. */
export const DEFAULT_SWITCHES: DevSwitches = {
  scenario: 'normal',
  speed: 'normal',
  network: 'online',
  feed: 'live',
  locationPermission: 'undetermined',
  locationAnswer: 'always',
  position: 'downtown',
  tracking: 'working',
  notifications: 'undetermined',
  notificationAnswer: 'granted',
  camera: 'granted',
  battery: 'charged',
  map: 'available',
  otherApps: 'available',
  storage: 'working',
  photos: 'present',
  rendering: 'working',
};
