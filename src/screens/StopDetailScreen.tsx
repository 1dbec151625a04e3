import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { HelpButton } from '../components/Common/HelpButton';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { DepartureBoard } from '../components/Stops/DepartureBoard';
import { useSchedule } from '../hooks/useAppData';
import type { ScreenProps } from '../types/navigation';

export function StopDetailScreen({ navigation, route }: ScreenProps<'StopDetail'>) {
  const stop = useSchedule().getStop(route.params.stopId);

  return (
    <Screen header={<Header title="Bus times" onBack={navigation.goBack} action={<HelpButton />} />}>
      {stop ? (
        <DepartureBoard stop={stop} />
      ) : (
        <ScrollContent isCentered>
          <StateCard icon="bus" title="We cannot find this stop">
            <Button label="See other stops" size="large" onPress={navigation.goBack} />
          </StateCard>
        </ScrollContent>
      )}
    </Screen>
  );
}
