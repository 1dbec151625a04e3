import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PACKING_ITEM_MAX_COUNT } from '../../constants/limits';
import { colors, spacing } from '../../constants/theme';
import type { TripDetails } from '../../controllers/TripEditor/tripDetails';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { FormTextField } from '../Common/FormTextField';

type PackingListFieldProps = { control: Control<TripDetails> };

/** Each item is its own field, so typed text is part of the list without a further tap. */
export function PackingListField({ control }: PackingListFieldProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'packingItems' });

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.item}>
          <FormTextField
            control={control}
            name={`packingItems.${index}.text`}
            label={`Thing ${index + 1}`}
            placeholder={index === 0 ? 'Bus pass' : undefined}
            returnKeyType="done"
          />
          <Button
            label="Remove"
            accessibilityLabel={`Remove thing ${index + 1}`}
            icon="trash"
            variant="text"
            color={colors.red}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {fields.length < PACKING_ITEM_MAX_COUNT ? (
        <Button label="Add a thing" icon="add" variant="outlined" onPress={() => append({ text: '' })} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary}>
          {`The list can have up to ${PACKING_ITEM_MAX_COUNT} things.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: -spacing.sm },
  removeButton: { alignSelf: 'flex-end' },
});
