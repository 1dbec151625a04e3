import { colors } from '../../constants/theme';
import type { EditorStep } from '../../controllers/TripEditor/editorSteps';
import type { TripLeg } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../Common/Card';
import { ListRow } from '../Common/ListRow';

type TripSummaryProps = {
  name: string;
  leg: TripLeg;
  stopCount: number;
  onChangeStep(step: EditorStep): void;
};

export function TripSummary({ name, leg, stopCount, onChangeStep }: TripSummaryProps) {
  const { boardStop, alightStop } = leg;
  return (
    <Card>
      <ListRow
        icon="pricetag"
        title={name.trim() || 'No name yet'}
        detail="Name, photos and extras"
        onPress={() => onChangeStep('details')}
      />
      <ListRow
        icon="enter"
        iconColor={colors.blue}
        title={boardStop.name}
        detail={`Get on at stop ${boardStop.code}`}
        onPress={() => onChangeStep('boardStop')}
      />
      <ListRow
        icon="bus"
        iconColor={colors.navy}
        title={`Bus ${leg.routeShortName}`}
        detail={`Ride ${formatCount(stopCount, 'stop')}`}
        onPress={() => onChangeStep('route')}
      />
      <ListRow
        icon="flag"
        iconColor={colors.green}
        title={alightStop.name}
        detail={`Get off at stop ${alightStop.code}`}
        onPress={() => onChangeStep('alightStop')}
      />
    </Card>
  );
}
