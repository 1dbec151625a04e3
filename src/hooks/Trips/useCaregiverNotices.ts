import { useStore } from 'zustand';

import { getScheduleValidity } from '../../controllers/Transit/scheduleValidity';
import { MINUTE_MS } from '../../utils/time';
import { useHelpers, useSchedule } from '../useAppData';
import { useContainer } from '../useContainer';
import { useNowMs } from '../useNowMs';

export type CaregiverNoticeKind = 'quarantine' | 'expiringSoon' | 'expired' | 'noHelper';

/** What the caregiver needs to act on. */
export function useCaregiverNotices(): CaregiverNoticeKind[] {
  const quarantinedCount = useStore(useContainer().data.store, (state) => state.quarantinedCount);
  const validity = getScheduleValidity(useSchedule(), useNowMs(MINUTE_MS));
  const helperCount = useHelpers().length;

  const kinds: CaregiverNoticeKind[] = [];
  if (quarantinedCount > 0) kinds.push('quarantine');
  if (validity === 'expiringSoon' || validity === 'expired') kinds.push(validity);
  if (helperCount === 0) kinds.push('noHelper');
  return kinds;
}
