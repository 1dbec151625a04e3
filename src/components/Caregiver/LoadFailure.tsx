import { Button } from '../Common/Button';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';

type LoadFailureProps = { title: string; onRetry(): void };

export function LoadFailure({ title, onRetry }: LoadFailureProps) {
  return (
    <ScrollContent isCentered>
      <StateCard
        icon="alert-circle"
        title={title}
        message="Nothing is lost. If this keeps happening, restart the phone."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </StateCard>
    </ScrollContent>
  );
}
