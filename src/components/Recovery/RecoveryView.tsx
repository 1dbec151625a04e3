import { openHelp } from '../../stores/helpStore';
import type { IconName } from '../../types/icon';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';

const PROBLEMS = {
  failed: {
    icon: 'folder-open',
    title: 'Your trips did not open',
    message: 'Nothing was deleted. If this keeps happening, turn the phone off and on again.',
  },
  newerVersion: {
    icon: 'cloud-download',
    title: 'Please update NextBell',
    message: 'Your trips were saved by a newer NextBell. They are safe, and will open after the update.',
  },
  renderError: {
    icon: 'refresh',
    title: 'This screen did not open',
    message: 'Your trips are safe. If you are on a bus, stay on it and ask the driver.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

type RecoveryViewProps = { problem: keyof typeof PROBLEMS; onRetry(): void };

export function RecoveryView({ problem, onRetry }: RecoveryViewProps) {
  return (
    <Screen
      header={<Header title="NextBell" icon="notifications" />}
      footer={<Button label="Help" icon="hand-left" size="large" onPress={openHelp} />}
    >
      <ScrollContent isCentered>
        <StateCard {...PROBLEMS[problem]}>
          <Button label="Try again" icon="refresh" variant="outlined" size="large" onPress={onRetry} />
        </StateCard>
      </ScrollContent>
    </Screen>
  );
}
