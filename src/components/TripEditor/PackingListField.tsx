import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PACKING_ITEM_MAX_COUNT } from '../../constants/limits';
import { colors, radii, spacing, targetSizes } from '../../constants/theme';
import type { TripDetails } from '../../controllers/TripEditor/tripDetails';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { FormTextField } from '../Common/FormTextField';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

type PackingListFieldProps = { control: Control<TripDetails> };

/** Each item is its own field, so typed text is part of the list without a further tap. */
export function PackingListField({ control }: PackingListFieldProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'packingItems' });

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.item}>
          <View style={styles.field}>
            <FormTextField
              control={control}
              name={`packingItems.${index}.text`}
              label={`Thing ${index + 1}`}
              placeholder={index === 0 ? 'Example: Bus pass' : undefined}
              returnKeyType="done"
            />
          </View>
          <Touchable
            label={`Remove thing ${index + 1}`}
            onPress={() => remove(index)}
            style={styles.removeButton}
          >
            <Icon name="trash" color={colors.red} />
          </Touchable>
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
  item: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: targetSizes.field,
    borderRadius: radii.control,
    backgroundColor: colors.redTint,
  },
});
