import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  createCheckpointFormSchema,
  getCheckpointFormValues,
  type CheckpointForm,
} from '../../controllers/TripEditor/checkpointForm';
import { upsertCheckpoint } from '../../controllers/TripEditor/checkpointOrder';
import { setDraftCheckpoints } from '../../stores/tripDraftStore';
import type { Coordinate } from '../../types/geo';
import type { CheckpointDraft } from '../../types/records';
import { useAppNavigation } from '../useAppNavigation';
import { useContainer } from '../useContainer';
import { useDiscardGuard } from '../useDiscardGuard';
import { deleteCheckpoint } from './deleteCheckpoint';

/** Edits the checkpoint with `checkpointId` in the trip draft, or adds one if there is none. */
export function useCheckpointEditor(
  line: Coordinate[],
  checkpoints: CheckpointDraft[],
  checkpointId: string | undefined,
) {
  const { crypto } = useContainer().services;
  const navigation = useAppNavigation();
  const [original] = useState(() => checkpoints.find(({ id }) => id === checkpointId));
  const form = useForm<CheckpointForm>({
    resolver: zodResolver(createCheckpointFormSchema(line)),
    defaultValues: getCheckpointFormValues(original),
    // The screen scrolls to the first error itself, since most fields are not text.
    shouldFocusError: false,
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const isClosingRef = useRef(false);

  function closeEditor() {
    isClosingRef.current = true;
    disableGuard();
    navigation.goBack();
  }

  function saveCheckpoint({ position, ...fields }: CheckpointForm) {
    if (isClosingRef.current) return;
    const checkpoint = { id: original?.id ?? crypto.createUuid(), ...position, ...fields };
    setDraftCheckpoints(upsertCheckpoint(line, checkpoints, checkpoint));
    closeEditor();
  }

  async function deleteOriginal() {
    if (original && (await deleteCheckpoint(original))) closeEditor();
  }

  return { form, isNew: original === undefined, saveCheckpoint, deleteOriginal, goBack: navigation.goBack };
}
