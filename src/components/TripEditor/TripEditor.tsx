import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { createEditorStart } from '../../controllers/TripEditor/editorStart';
import { useTripDraft } from '../../hooks/TripEditor/useTripDraft';
import { useTripEditor } from '../../hooks/TripEditor/useTripEditor';
import { useSchedule } from '../../hooks/useAppData';
import type { SavedTrip } from '../../types/records';
import { PressGuardOverlay } from '../Common/PressGuardOverlay';
import { AlightStopStep } from './AlightStopStep';
import { BoardStopStep } from './BoardStopStep';
import { DetailsStep } from './DetailsStep';
import { EditorHeader } from './EditorHeader';
import { ReviewStep } from './ReviewStep';
import { RouteStep } from './RouteStep';

/** `trip` and `outboundTrip` are read once, when the editor opens. */
type TripEditorProps = { trip?: SavedTrip; outboundTrip?: SavedTrip; onSaved(trip: SavedTrip): void };

export function TripEditor({ trip, outboundTrip, onSaved }: TripEditorProps) {
  const schedule = useSchedule();
  const [start] = useState(() => createEditorStart(schedule, { trip, outboundTrip }));
  const draft = useTripDraft(start);
  const { steps, form, notice, isSaving, goBack, saveTrip } = useTripEditor(start, draft, onSaved);
  const { step, selection } = steps;
  const header = <EditorHeader editorName={start.editorName} step={step} onBack={goBack} />;
  const isFocused = useIsFocused();

  function renderStep() {
    if (step === 'review' && draft.leg) {
      return (
        <ReviewStep
          header={header}
          notice={notice}
          name={form.getValues('name')}
          leg={draft.leg}
          checkpoints={draft.checkpoints}
          isSaving={isSaving}
          onChangeStep={steps.changeStep}
          onSave={saveTrip}
        />
      );
    }
    if (step === 'details' && draft.leg) {
      return (
        <DetailsStep header={header} form={form} leg={draft.leg} onNext={() => steps.openStep('review')} />
      );
    }
    if (step === 'alightStop' && selection.option) {
      return (
        <AlightStopStep
          header={header}
          notice={notice}
          option={selection.option}
          alightIndex={selection.alightIndex}
          onSelect={steps.selectAlightIndex}
          onConfirm={steps.confirmAlightStop}
        />
      );
    }
    if (step === 'route' && selection.boardStop) {
      return (
        <RouteStep
          header={header}
          notice={notice}
          boardStop={selection.boardStop}
          selectedOption={selection.option}
          onConfirm={steps.confirmOption}
          onChangeStop={() => steps.openStep('boardStop')}
        />
      );
    }
    return (
      <BoardStopStep
        header={header}
        notice={notice}
        boardStop={selection.boardStop}
        originStop={start.originStop}
        onConfirm={steps.confirmBoardStop}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <PressGuardOverlay contentKey={`${step} ${isFocused}`} />
    </>
  );
}
