import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { Button } from '../Common/Button';

type StepButtonProps = { label?: string; isDisabled?: boolean; isBusy?: boolean; onPress(): void };

/** An editor's main action, for the footer. */
export function StepButton({ label = 'Next', ...buttonProps }: StepButtonProps) {
  return <Button label={label} size="large" maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} {...buttonProps} />;
}
