import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNowMs } from '../../hooks/useNowMs';
import { formatCount } from '../../utils/formatCount';
import { SECOND_MS } from '../../utils/time';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';

const TITLE = 'Too many wrong tries';

type LockoutCardProps = { untilMs: number };

export function LockoutCard({ untilMs }: LockoutCardProps) {
  const secondsLeft = Math.max(1, Math.floor((untilMs - useNowMs(SECOND_MS)) / SECOND_MS));
  useAnnouncement(TITLE);

  return (
    <ScrollContent isCentered>
      <StateCard
        icon="hourglass"
        title={TITLE}
        message={`Try again in ${formatCount(secondsLeft, 'second')}.`}
      />
    </ScrollContent>
  );
}
