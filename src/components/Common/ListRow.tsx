import { colors } from '../../constants/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ListRowProps = Omit<RowContentProps, 'children'> & { onPress(): void };

export function ListRow({ onPress, ...content }: ListRowProps) {
  const label = content.detail === undefined ? content.title : `${content.title}. ${content.detail}`;
  return (
    <Touchable label={label} onPress={onPress}>
      <RowContent {...content}>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </RowContent>
    </Touchable>
  );
}
