import { useMemo } from 'react';

import { colors } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { proposeReturnLeg } from '../../controllers/Transit/returnLeg';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSchedule } from '../../hooks/useAppData';
import { useEditorBackHandler } from '../../hooks/TripEditor/useEditorBackHandler';
import type { SavedTrip } from '../../types/records';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Header } from '../Common/Header';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { LegSummary } from './LegSummary';
import { SectionTitle } from './SectionTitle';
import { FooterButton } from '../Common/FooterButton';

type ReturnTripOfferProps = { trip: SavedTrip; onAccept(): void; onDecline(): void };

export function ReturnTripOffer({ trip, onAccept, onDecline }: ReturnTripOfferProps) {
  const schedule = useSchedule();
  const returnLeg = useMemo(() => proposeReturnLeg(schedule, trip), [schedule, trip]);
  useAnnouncement('Trip saved');
  useEditorBackHandler(onDecline);

  const footer = (
    <>
      <FooterButton label="Add the trip home" onPress={onAccept} />
      <Button label="Not now" variant="text" maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} onPress={onDecline} />
    </>
  );

  return (
    <Screen header={<Header title="Trip saved" icon="checkmark-circle" />} footer={footer}>
      <ScrollContent>
        <Card>
          <SectionTitle
            icon="home"
            title="Add the trip home?"
            hint={returnLeg ? 'This bus goes back. You can change it before you save.' : undefined}
          />
          {returnLeg ? (
            <LegSummary leg={returnLeg} />
          ) : (
            <Notice title="No direct bus goes back" message="You can still choose the stops yourself." />
          )}
        </Card>
        <Card>
          <SectionTitle icon="checkmark" iconColor={colors.green} title={trip.name} hint="Ready to ride." />
          <LegSummary leg={trip} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
