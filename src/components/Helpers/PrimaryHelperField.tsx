import { useController, type Control } from 'react-hook-form';

import type { HelperFormValues } from '../../hooks/Helpers/useHelperForm';
import { Card } from '../Common/Card';
import { RowContent } from '../Common/RowContent';
import { SwitchRow } from '../Common/SwitchRow';

type PrimaryHelperFieldProps = {
  control: Control<HelperFormValues>;
  /** True for the current or the only helper, since exactly one helper must be primary. */
  isLocked: boolean;
};

export function PrimaryHelperField({ control, isLocked }: PrimaryHelperFieldProps) {
  const { value, onChange } = useController({ control, name: 'isPrimary' }).field;
  return (
    <Card accessible={isLocked}>
      {isLocked ? (
        <RowContent
          icon="star"
          title="Main helper"
          detail="First in Help and on the driver card. To change this, make another helper the main one."
        />
      ) : (
        <SwitchRow
          icon="star"
          title="Main helper"
          detail="First in Help and on the driver card."
          value={value}
          onChange={onChange}
        />
      )}
    </Card>
  );
}
