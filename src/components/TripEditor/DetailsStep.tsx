import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import {
  createStopPhoto,
  findStaleStopPhotos,
  type TripDetails,
} from '../../controllers/TripEditor/tripDetails';
import type { TripLeg } from '../../types/transit';
import { Card } from '../Common/Card';
import { FormTextField } from '../Common/FormTextField';
import { PhotoField } from '../Common/PhotoField';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { PackingListField } from './PackingListField';
import { SectionTitle } from './SectionTitle';
import { StalePhotoNotice } from './StalePhotoNotice';
import { FooterButton } from '../Common/FooterButton';

const AS_USER_EDIT = { shouldDirty: true };

type DetailsStepProps = { header: ReactNode; form: UseFormReturn<TripDetails>; leg: TripLeg; onNext(): void };

export function DetailsStep({ header, form, leg, onNext }: DetailsStepProps) {
  const { control, setValue, handleSubmit } = form;
  const [destinationPhotoFile, boardStopPhoto, alightStopPhoto, arrivalPhotoFile] = useWatch({
    control,
    name: ['destinationPhotoFile', 'boardStopPhoto', 'alightStopPhoto', 'arrivalPhotoFile'],
  });
  const stalePhotos = findStaleStopPhotos({ boardStopPhoto, alightStopPhoto }, leg);

  return (
    <Screen
      header={header}
      footer={<FooterButton isDisabled={stalePhotos.length > 0} onPress={handleSubmit(onNext)} />}
    >
      <ScrollContent>
        {stalePhotos.map(({ fieldName, photo, currentStop }) => (
          <StalePhotoNotice
            key={fieldName}
            photo={photo}
            currentStop={currentStop}
            onKeep={() => setValue(fieldName, { ...photo, stop: currentStop }, AS_USER_EDIT)}
            onRemove={() => setValue(fieldName, null, AS_USER_EDIT)}
          />
        ))}
        <Card>
          <FormTextField
            control={control}
            name="name"
            label="Trip name"
            placeholder="Example: Library"
            hint="Use the word the rider uses for this place."
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Card>
        <Card style={styles.photos}>
          <SectionTitle icon="camera" title="Photos" hint="Optional. They show the rider what to look for." />
          <PhotoField
            label="Destination photo"
            photoFile={destinationPhotoFile}
            onChange={(photoFile) => setValue('destinationPhotoFile', photoFile, AS_USER_EDIT)}
          />
          <PhotoField
            label="Stop to get on"
            hint={leg.boardStop.name}
            photoFile={boardStopPhoto?.photoFile ?? null}
            onChange={(photoFile) =>
              setValue('boardStopPhoto', createStopPhoto(photoFile, leg.boardStop), AS_USER_EDIT)
            }
          />
          <PhotoField
            label="Stop to get off"
            hint={leg.alightStop.name}
            photoFile={alightStopPhoto?.photoFile ?? null}
            onChange={(photoFile) =>
              setValue('alightStopPhoto', createStopPhoto(photoFile, leg.alightStop), AS_USER_EDIT)
            }
          />
        </Card>
        <Card>
          <SectionTitle
            icon="bag-handle"
            iconColor={colors.blue}
            title="Things to bring"
            hint="Optional. The rider sees this list before leaving."
          />
          <PackingListField control={control} />
        </Card>
        <Card>
          <SectionTitle
            icon="walk"
            iconColor={colors.green}
            title="After the bus"
            hint="Optional. The rider sees this once they are off the bus."
          />
          <FormTextField
            control={control}
            name="arrivalInstruction"
            label="What to do next"
            placeholder="Example: Go in the blue door"
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
          />
          <PhotoField
            label="Photo of where to go"
            photoFile={arrivalPhotoFile}
            onChange={(photoFile) => setValue('arrivalPhotoFile', photoFile, AS_USER_EDIT)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.xl },
});
