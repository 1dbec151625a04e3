import { LOCATION_PROBLEMS } from '../../constants/locationProblems';
import { resolveLocationProblem } from '../../controllers/Location/locationAccess';
import type { PositionProblem } from '../../controllers/TripEditor/requestExactPosition';
import { useContainer } from '../../hooks/useContainer';
import { runIgnoringErrors } from '../../utils/async';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';

const SIGNAL_PROBLEM_TITLES = {
  notFound: 'Your position was not found',
  inaccurate: 'The signal is too weak here',
};

type PositionProblemNoticeProps = { problem: PositionProblem };

export function PositionProblemNotice({ problem }: PositionProblemNoticeProps) {
  const { services } = useContainer();

  if (problem === 'notFound' || problem === 'inaccurate') {
    return (
      <Notice
        icon="locate"
        title={SIGNAL_PROBLEM_TITLES[problem]}
        message="Try again outdoors, or pick a stop."
        isAnnounced
      />
    );
  }
  const { icon, title, actionLabel } = LOCATION_PROBLEMS[problem];
  return (
    <Notice icon={icon} title={title} message="Change that and try again, or pick a stop." isAnnounced>
      <Button label={actionLabel} onPress={() => runIgnoringErrors(() => resolveLocationProblem(services))} />
    </Notice>
  );
}
