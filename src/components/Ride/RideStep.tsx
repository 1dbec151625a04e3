import { INSTRUCTIONS } from '../../constants/instructions';
import type { StepAction } from '../../hooks/Ride/stepActions';
import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';
import { useRideView } from '../../hooks/Ride/useRideView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BannerStep } from './BannerStep';
import { PictureStep } from './PictureStep';
import { getStepPalette } from './stepPalettes';
import { StepPanel } from './StepPanel';

const SIDE_ICONS = { left: 'arrow-back', right: 'arrow-forward' } as const;

type RideStepProps = {
  actions: StepAction[];
  /** Tells apart practice steps that have the same buttons. */
  stepIndex?: number;
};

/** The current instruction with its picture, detail and buttons. */
export function RideStep({ actions, stepIndex = 0 }: RideStepProps) {
  const kind = useRideView(({ status }) => status.instructionKind);
  const title = useRideView(({ instruction }) => instruction.title);
  const detail = useRideView(({ instruction }) => instruction.detail);
  const trip = useRideView((view) => view.trip);
  const checkpointId = useRideView(({ status }) => status.checkpointId);
  const isPressGuarded = useIsPressGuarded([stepIndex, ...actions.map(({ label }) => label)].join());
  useAnnouncement(`${title}\n${detail}`);

  const { icon } = INSTRUCTIONS[kind];
  const palette = getStepPalette(kind);
  const stepProps = { title, detail, palette, actions, isPressGuarded };
  const checkpoint = trip.checkpoints.find(({ id }) => id === checkpointId);

  if (checkpoint) {
    return (
      <PictureStep
        {...stepProps}
        picture={{ photoFile: checkpoint.photoFile, subject: 'landmark' }}
        titleIcon={SIDE_ICONS[checkpoint.side]}
        panel={<StepPanel />}
      />
    );
  }

  if (kind === 'arrived' || kind === 'offBus') {
    const stepPhotoFile = kind === 'arrived' ? trip.alightStopPhotoFile : trip.arrivalPhotoFile;
    const photoFile = stepPhotoFile ?? trip.destinationPhotoFile;
    return (
      <PictureStep
        {...stepProps}
        picture={{ photoFile, subject: 'destination', medallion: { icon, color: palette.accent } }}
      >
        <StepPanel />
      </PictureStep>
    );
  }

  return (
    <BannerStep {...stepProps} icon={icon}>
      <StepPanel />
    </BannerStep>
  );
}
