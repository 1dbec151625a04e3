import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { Button, type ButtonProps } from './Button';

type FooterButtonProps = Omit<ButtonProps, 'label' | 'maxTextScale'> & { label?: string };

/** A screen's main action. Its text grows less, because the footer does not scroll. */
export function FooterButton({ label = 'Next', ...buttonProps }: FooterButtonProps) {
  return <Button label={label} size="large" maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} {...buttonProps} />;
}
