import { LoadFailure } from '../Caregiver/LoadFailure';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';

type RideLogStatusProps = { status: 'loading' | 'failed'; onRetry(): void };

/** Shown until the ride logs have been read. */
export function RideLogStatus({ status, onRetry }: RideLogStatusProps) {
  if (status === 'failed') return <LoadFailure title="The rides did not open" onRetry={onRetry} />;
  return (
    <ScrollContent isCentered>
      <StateCard icon="stats-chart" title="Opening the rides" isLoading />
    </ScrollContent>
  );
}
