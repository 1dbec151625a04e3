import { TEST_PIN } from '../../dev/samples/testPin';

/** Each page's heading, and the buttons that advance to the next page when every permission is granted. */
export const FIRST_RUN_PAGES = [
  { heading: 'NextBell', buttons: ['Get started'] },
  { heading: 'Join the study?', buttons: ['I agree'] },
  { heading: 'Caregiver PIN', buttons: [...TEST_PIN, ...TEST_PIN] },
  { heading: 'Recovery code', buttons: ['I wrote it down'] },
  { heading: 'Use location?', buttons: ['Next'] },
  { heading: 'Location always?', buttons: ['Next'] },
  { heading: 'Show alerts?', buttons: ['Next'] },
  { heading: 'Who can help?', buttons: ['Later'] },
  { heading: 'Trips', buttons: [] },
] as const;

export type FirstRunHeading = (typeof FIRST_RUN_PAGES)[number]['heading'];
