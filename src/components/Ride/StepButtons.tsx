import type { StepAction } from '../../hooks/Ride/stepActions';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { Button } from '../Common/Button';

type StepButtonsProps = { actions: StepAction[]; color: string; isDisabled: boolean };

export function StepButtons({ actions, color, isDisabled }: StepButtonsProps) {
  const { buttonMaxTextScale } = useStepArea();
  return actions.map(({ label, icon, onPress, isFilled, isBusy }) => (
    <Button
      key={label}
      label={label}
      icon={icon}
      onPress={onPress}
      variant={isFilled ? 'filled' : 'outlined'}
      color={color}
      size="large"
      maxTextScale={buttonMaxTextScale}
      isDisabled={isDisabled}
      isBusy={isBusy}
    />
  ));
}
