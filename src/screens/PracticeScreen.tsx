import { useMemo, useState } from 'react';

import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { PracticeEnd } from '../components/Ride/PracticeEnd';
import { PracticeStep } from '../components/Ride/PracticeStep';
import { usePractice } from '../hooks/Ride/usePractice';
import { RideViewContext } from '../hooks/Ride/useRideView';
import { useContainer } from '../hooks/useContainer';
import type { ScreenProps } from '../types/navigation';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { practice } = useContainer();
  const { isAvailable, state } = usePractice(route.params.tripId);
  const [isFinished, setIsFinished] = useState(false);
  const viewSource = useMemo(
    () => ({
      subscribe: practice.store.subscribe,
      getView: () => practice.store.getState().practice?.view ?? null,
    }),
    [practice],
  );
  const exitPractice = () => navigation.goBack();

  if (!isAvailable) {
    return (
      <Screen header={<Header title="Practice" onBack={exitPractice} />}>
        <ScrollContent isCentered>
          <StateCard icon="alert-circle" title="Ask your helper to check this trip">
            <Button label="Go back" size="large" onPress={exitPractice} />
          </StateCard>
        </ScrollContent>
      </Screen>
    );
  }
  if (!state) return null;

  const restartPractice = () => {
    practice.startPractice(state.view.trip);
    setIsFinished(false);
  };

  return (
    <RideViewContext value={viewSource}>
      {isFinished ? (
        <PracticeEnd onRestart={restartPractice} onExit={exitPractice} />
      ) : (
        <PracticeStep state={state} onFinish={() => setIsFinished(true)} onExit={exitPractice} />
      )}
    </RideViewContext>
  );
}
