import { StyleSheet, View } from 'react-native';

import { borderWidths, circleSizes, colors, iconSizes, radii, spacing } from '../../constants/theme';
import type { Side } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

const TILES = [
  { side: 'left', label: 'Left', icon: 'arrow-back' },
  { side: 'right', label: 'Right', icon: 'arrow-forward' },
] as const;

type SideTilesProps = { value: Side | undefined; onChange(side: Side): void };

export function SideTiles({ value, onChange }: SideTilesProps) {
  return (
    <View role="radiogroup" aria-label="Which side?" style={styles.row}>
      {TILES.map(({ side, label, icon }) => {
        const isSelected = side === value;
        const color = isSelected ? colors.white : colors.brandStrong;
        return (
          <Touchable
            key={side}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(side)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={icon} color={color} size={iconSizes.xl} />
            <AppText variant="heading" color={color}>
              {label}
            </AppText>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" color={color} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: circleSizes.hero,
    paddingVertical: spacing.md,
    borderWidth: borderWidths.thick,
    borderColor: colors.brandStrong,
    borderRadius: radii.card,
  },
  selectedTile: { backgroundColor: colors.brandStrong },
  checkmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
