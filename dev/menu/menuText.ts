import { format } from 'date-fns';

import type { AppServices } from '../../src/types/services';
import type { LogEntry } from '../state/devStore';

const LOG_TYPE_LABELS: Record<LogEntry['type'], string> = {
  notification: 'Notification',
  progress: 'Lock screen',
  call: 'Call',
  text: 'Text',
  share: 'Share',
  settings: 'Opened',
};

export function formatLogTitle({ type, title }: LogEntry): string {
  return `${LOG_TYPE_LABELS[type]}: ${title}`;
}

/** The dev clock in the agency's time zone. */
export function formatDevTime({ clock, schedule }: AppServices): string {
  const nowMs = clock.getNowMs();
  const localIsoTime = new Date(nowMs + schedule.getUtcOffsetMs(nowMs)).toISOString().replace('Z', '');
  return format(localIsoTime, 'EEE HH:mm');
}
