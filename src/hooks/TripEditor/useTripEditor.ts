import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { EditorStart } from '../../controllers/TripEditor/editorStart';
import {
  createTripDraft,
  findStaleStopPhotos,
  tripDetailsSchema,
  type TripDetails,
} from '../../controllers/TripEditor/tripDetails';
import type { TripDraftState } from '../../stores/tripDraftStore';
import type { SavedTrip } from '../../types/records';
import { useAppNavigation } from '../useAppNavigation';
import { useContainer } from '../useContainer';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveAction } from '../useSaveAction';
import { useEditorBackHandler } from './useEditorBackHandler';
import { useEditorSteps } from './useEditorSteps';

export function useTripEditor(
  start: EditorStart,
  { leg, checkpoints }: TripDraftState,
  onSaved: (trip: SavedTrip) => void,
) {
  const { trips } = useContainer();
  const navigation = useAppNavigation();
  const steps = useEditorSteps(start, leg);
  const form = useForm({ resolver: zodResolver(tripDetailsSchema), defaultValues: start.details });
  const { isSaving, runSave } = useSaveAction();

  const isEdited = form.formState.isDirty || leg !== start.leg || checkpoints !== start.checkpoints;
  const isUnsavedTrip = start.ids.id === null && steps.selection.boardStop !== null;
  const disableGuard = useDiscardGuard(isEdited || isUnsavedTrip);
  useEditorBackHandler(steps.openPreviousStep);

  const openDetails = () => steps.openStep('details');

  async function saveDetails(details: TripDetails) {
    if (!leg) return;
    // Back can leave the details step before its questions are answered.
    if (findStaleStopPhotos(details, leg).length > 0) return openDetails();
    await runSave(async () => {
      const trip = await trips.saveTrip(createTripDraft(start.ids, leg, details, checkpoints));
      disableGuard();
      onSaved(trip);
    });
  }

  return {
    steps,
    form,
    isSaving,
    notice: steps.step === start.history.step && leg === start.leg ? start.notice : null,
    goBack: steps.openPreviousStep ?? navigation.goBack,
    saveTrip: () => form.handleSubmit(saveDetails, openDetails)(),
  };
}
