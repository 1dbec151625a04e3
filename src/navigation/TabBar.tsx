import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/Common/AppText';
import { Icon } from '../components/Common/Icon';
import { Touchable } from '../components/Common/Touchable';
import { borderWidths, colors, radii, spacing, targetSizes } from '../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../constants/typography';
import { useIsCaregiverMode } from '../hooks/useAppData';
import type { IconName } from '../types/icon';
import type { TabParamList } from '../types/navigation';

type Tab = { name: keyof TabParamList; label: string; icon: IconName; selectedIcon: IconName };

function getTabs(isCaregiverMode: boolean): Tab[] {
  const lockIcon = isCaregiverMode ? 'lock-open' : 'lock-closed';
  return [
    { name: 'Trips', label: 'Trips', icon: 'bus-outline', selectedIcon: 'bus' },
    { name: 'NearbyStops', label: 'Nearby Stops', icon: 'location-outline', selectedIcon: 'location' },
    { name: 'Caregiver', label: 'Caregiver', icon: `${lockIcon}-outline`, selectedIcon: lockIcon },
  ];
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const tabs = getTabs(useIsCaregiverMode());

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tabs.map(({ name, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? colors.brandStrong : colors.textSecondary;
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <AppText variant="captionStrong" color={color} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
  tab: { flexGrow: 1, alignItems: 'center', minHeight: targetSizes.rider, minWidth: '28%' },
  iconFrame: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  selectedIconFrame: { backgroundColor: colors.brandTint },
});
