import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { circleSizes, spacing } from '../../constants/theme';
import type { HelperFormValues } from '../../hooks/Helpers/useHelperForm';
import { Avatar } from '../Common/Avatar';
import { FormTextField } from '../Common/FormTextField';
import { PhotoField } from '../Common/PhotoField';

type HelperFieldsProps = { form: UseFormReturn<HelperFormValues> };

export function HelperFields({ form }: HelperFieldsProps) {
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { value: photoFile, onChange: setPhotoFile } = useController({ control, name: 'photoFile' }).field;

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="What the rider calls this person."
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="Use a phone that gets texts."
        inputMode="tel"
        returnKeyType="done"
      />
      <PhotoField
        label="Photo"
        hint="Optional. A face helps the rider find the right person."
        photoFile={photoFile}
        onChange={setPhotoFile}
        preview={
          <View style={styles.preview}>
            <Avatar name={name} photoFile={photoFile} size={circleSizes.xl} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  preview: { alignItems: 'center', paddingVertical: spacing.xs },
});
