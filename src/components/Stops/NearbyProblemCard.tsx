import { CITY } from '../../constants/city';
import { LOCATION_PROBLEMS } from '../../constants/locationProblems';
import { resolveLocationProblem } from '../../controllers/Location/locationAccess';
import { NEARBY_RADIUS_M, type NearbyProblem } from '../../controllers/Stops/findNearbyStops';
import { formatDistance } from '../../controllers/Transit/formatTransit';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContainer } from '../../hooks/useContainer';
import { showMessage } from '../../stores/dialogStore';
import { openHelp } from '../../stores/helpStore';
import type { IconName } from '../../types/icon';
import { Button } from '../Common/Button';
import { StateCard } from '../Common/StateCard';

type ProblemText = { icon: IconName; title: string; message: string; actionLabel: string };

const PROBLEM_TEXTS: Record<NearbyProblem, ProblemText> = {
  locationNotAsked: {
    icon: 'location',
    title: 'See the stops near you',
    message: 'NextBell needs to know where you are.',
    actionLabel: 'Allow location',
  },
  locationDenied: {
    icon: 'location',
    title: 'Turn on location to see stops near you',
    message: 'In Settings, allow location for NextBell.',
    actionLabel: 'Open Settings',
  },
  locationOff: { ...LOCATION_PROBLEMS.locationOff, message: 'Turn it on to see stops near you.' },
  locationApproximate: {
    ...LOCATION_PROBLEMS.locationApproximate,
    message: 'Turn on Precise Location to see stops near you.',
  },
  noPosition: {
    icon: 'locate',
    title: 'We cannot find your place',
    message: 'It works best outside or near a window.',
    actionLabel: 'Try again',
  },
  noStops: {
    icon: 'bus',
    title: 'No bus stops near you',
    message: `The closest stop is more than ${formatDistance(NEARBY_RADIUS_M)} away.`,
    actionLabel: 'Get help',
  },
  outsideCity: {
    icon: 'map',
    title: `This app works only in ${CITY.name}`,
    message: 'You are too far away to see its bus stops.',
    actionLabel: 'Get help',
  },
};

type NearbyProblemCardProps = { problem: NearbyProblem; onRetry(): void };

export function NearbyProblemCard({ problem, onRetry }: NearbyProblemCardProps) {
  const { services } = useContainer();
  const { actionLabel, ...text } = PROBLEM_TEXTS[problem];
  useAnnouncement(text.title);

  async function fixLocationAccess() {
    try {
      if (problem === 'locationDenied') await services.appLauncher.openAppSettings();
      else await resolveLocationProblem(services);
      onRetry();
    } catch {
      showMessage({
        title: 'That did not open',
        message: 'Ask your helper to turn on location for NextBell.',
      });
    }
  }

  function takeNextStep() {
    if (problem === 'noStops' || problem === 'outsideCity') openHelp();
    else if (problem === 'noPosition') onRetry();
    else void fixLocationAccess();
  }

  return (
    <StateCard {...text}>
      <Button label={actionLabel} size="large" onPress={takeNextStep} />
    </StateCard>
  );
}
