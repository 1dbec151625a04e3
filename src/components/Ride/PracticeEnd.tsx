import { useEffect, useEffectEvent } from 'react';

import type { StepAction } from '../../hooks/Ride/stepActions';
import { useDeferredExit } from '../../hooks/Ride/useDeferredExit';
import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';
import { useRideView } from '../../hooks/Ride/useRideView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/useAppData';
import { useSpeech } from '../../hooks/useSpeech';
import { PictureStep } from './PictureStep';
import { PracticeBanner } from './PracticeBanner';
import { RideFrame } from './RideFrame';
import { getStepPalette } from './stepPalettes';

const TITLE = 'Good job!';

type PracticeEndProps = { onRestart(): void; onExit(): void };

export function PracticeEnd({ onRestart, onExit }: PracticeEndProps) {
  const trip = useRideView((view) => view.trip);
  const isVoiceOn = useSetting('voice');
  const speakText = useSpeech();
  const isPressGuarded = useIsPressGuarded(TITLE);
  const { isExiting, requestExit } = useDeferredExit(onExit);
  const palette = getStepPalette('arrived');
  const detail = `You practiced your trip to ${trip.name}.`;
  const speech = `${TITLE} ${detail}`;

  const speakOnMount = useEffectEvent(() => isVoiceOn && speakText(speech));
  useEffect(() => void speakOnMount(), []);
  useAnnouncement(speech);

  const actions: StepAction[] = [
    {
      label: 'Done',
      icon: 'checkmark',
      effect: 'advance',
      isFilled: true,
      isBusy: isExiting,
      onPress: requestExit,
    },
    { label: 'Practice again', icon: 'refresh', effect: 'override', isFilled: false, onPress: onRestart },
  ];

  return (
    <RideFrame
      palette={palette}
      banner={<PracticeBanner caption="Finished" />}
      onRepeat={() => speakText(speech)}
      onEndTrip={onExit}
    >
      <PictureStep
        picture={{
          photoFile: trip.destinationPhotoFile,
          subject: 'destination',
          medallion: { icon: 'star', color: palette.accent },
        }}
        title={TITLE}
        detail={detail}
        palette={palette}
        actions={actions}
        isPressGuarded={isPressGuarded}
      />
    </RideFrame>
  );
}
