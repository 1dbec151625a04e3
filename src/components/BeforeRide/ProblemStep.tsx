import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { describeProblem } from '../../controllers/TripCard/describeProblem';
import { useSchedule } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { usePrompt } from '../../hooks/usePrompt';
import { openHelp } from '../../stores/helpStore';
import type { ReadinessProblem } from '../../types/rideControllers';
import { MINUTE_MS } from '../../utils/time';
import { Button } from '../Common/Button';
import { FooterButton } from '../Common/FooterButton';
import { PillButton } from '../Common/PillButton';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';

type ProblemStepProps = {
  header: ReactNode;
  problem: ReadinessProblem;
  onAccept(): void;
  onResolveLocation(): void;
};

export function ProblemStep({ header, problem, onAccept, onResolveLocation }: ProblemStepProps) {
  const navigation = useAppNavigation();
  const text = describeProblem(useSchedule(), problem, useNowMs(MINUTE_MS));
  const repeatPrompt = usePrompt(`${text.title}. ${text.message}`);
  const actions = { resolveLocation: onResolveLocation, openHelp, goBack: () => navigation.goBack() };

  return (
    <Screen
      header={header}
      footer={
        <>
          <FooterButton label={text.actionLabel} onPress={actions[text.action]} />
          {text.canGoAnyway && (
            <Button
              label="Go anyway"
              variant="text"
              color={colors.textSecondary}
              maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
              onPress={onAccept}
            />
          )}
        </>
      }
    >
      <ScrollContent isCentered>
        <StateCard icon={text.icon} title={text.title} message={text.message}>
          <PillButton label="Say it again" icon="volume-high" onPress={repeatPrompt} />
        </StateCard>
      </ScrollContent>
    </Screen>
  );
}
