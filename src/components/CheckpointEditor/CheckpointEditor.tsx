import { useRef, useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { colors } from '../../constants/theme';
import { describeOffRoute, type CheckpointForm } from '../../controllers/TripEditor/checkpointForm';
import { useCheckpointEditor } from '../../hooks/TripEditor/useCheckpointEditor';
import { useLegRoute } from '../../hooks/TripEditor/useLegRoute';
import type { Coordinate } from '../../types/geo';
import type { CheckpointDraft } from '../../types/records';
import type { TripLeg } from '../../types/transit';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { FieldError } from '../Common/FieldError';
import { FormTextField } from '../Common/FormTextField';
import { Header } from '../Common/Header';
import { PhotoField } from '../Common/PhotoField';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { SectionTitle } from '../TripEditor/SectionTitle';
import { FooterButton } from '../Common/FooterButton';
import { PositionCard } from './PositionCard';
import { SideTiles } from './SideTiles';
import { StopPicker } from './StopPicker';

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

type CheckpointEditorProps = { leg: TripLeg; checkpoints: CheckpointDraft[]; checkpointId?: string };

export function CheckpointEditor({ leg, checkpoints, checkpointId }: CheckpointEditorProps) {
  const route = useLegRoute(leg);
  const editor = useCheckpointEditor(route.line, checkpoints, checkpointId);
  const { control, formState, handleSubmit, setFocus, setValue } = editor.form;
  const [position, radiusM, photoFile, side] = useWatch({
    control,
    name: ['position', 'radiusM', 'photoFile', 'side'],
  });
  const [isPickingStop, setIsPickingStop] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function setPosition({ lat, lon }: Coordinate) {
    setValue('position', { lat, lon }, AS_USER_EDIT);
    setIsPickingStop(false);
  }

  function showFirstError(errors: FieldErrors<CheckpointForm>) {
    // The schema checks the route only once every field is filled in.
    if (errors.position || describeOffRoute(route.line, position, radiusM)) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    } else if (errors.description) {
      setFocus('description');
    } else {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  if (isPickingStop) {
    return <StopPicker stops={route.stops} onPick={setPosition} onBack={() => setIsPickingStop(false)} />;
  }
  return (
    <Screen
      header={<Header title={editor.isNew ? 'New checkpoint' : 'Edit checkpoint'} onBack={editor.goBack} />}
      footer={
        <FooterButton
          label={editor.isNew ? 'Add to trip' : 'Done'}
          onPress={() => handleSubmit(editor.saveCheckpoint, showFirstError)()}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.padded}
      >
        <PositionCard
          leg={leg}
          route={route}
          position={position}
          radiusM={radiusM}
          missingPositionError={formState.errors.position?.message}
          onPositionChange={setPosition}
          onRadiusChange={(value) => setValue('radiusM', value, AS_USER_EDIT)}
          onPickStop={() => setIsPickingStop(true)}
        />
        <Card>
          <SectionTitle icon="eye" iconColor={colors.blue} title="What is it?" />
          <FormTextField
            control={control}
            name="description"
            label="Description"
            placeholder="Example: The red water tower"
            hint="The rider sees and hears these words."
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
          />
          <PhotoField
            label="Photo"
            photoFile={photoFile}
            onChange={(value) => setValue('photoFile', value, AS_USER_EDIT)}
          />
        </Card>
        <Card>
          <SectionTitle
            icon="bus"
            iconColor={colors.navy}
            title="Which side?"
            hint="As the rider faces the front of the bus."
          />
          <SideTiles value={side} onChange={(value) => setValue('side', value, AS_USER_EDIT)} />
          <FieldError message={formState.errors.side?.message} />
        </Card>
        {!editor.isNew && (
          <Button
            label="Delete this checkpoint"
            icon="trash"
            variant="text"
            color={colors.red}
            onPress={editor.deleteOriginal}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
