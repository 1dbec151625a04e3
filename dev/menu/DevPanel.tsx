import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, spacing, targetSizes } from '../../src/constants/theme';
import type { DevEnvironment } from '../createDevEnvironment';
import { LogList } from './LogList';
import { MenuChip } from './MenuChip';
import { MenuGroup } from './MenuGroup';
import { LOG_PAGE, MENU_PAGES, type MenuAction, RIDE_PAGE } from './menuPages';
import { SwitchGroups } from './SwitchGroups';

type DevPanelProps = { environment: DevEnvironment; onClose(): void };

export function DevPanel({ environment, onClose }: DevPanelProps) {
  const insets = useSafeAreaInsets();
  const [page, setPage] = useState(RIDE_PAGE);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runMenuAction({ runAction }: MenuAction) {
    runAction(environment.controls).then(onClose, (error) => setErrorMessage(String(error)));
  }

  return (
    <Modal aria-label="Dev menu" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" style={styles.title}>
            Dev menu
          </Text>
          <MenuChip label="Close" onPress={onClose} />
        </View>
        <View role="tablist" style={styles.tabs}>
          {MENU_PAGES.map((tabPage) => (
            <Pressable
              key={tabPage.title}
              role="tab"
              aria-selected={tabPage === page}
              onPress={() => setPage(tabPage)}
              style={[styles.tab, tabPage === page && styles.selectedTab]}
            >
              <Text style={styles.tabLabel}>{tabPage.title}</Text>
            </Pressable>
          ))}
        </View>
        {errorMessage && (
          <Text role="alert" style={styles.error}>
            {errorMessage}
          </Text>
        )}
        <ScrollView key={page.title} contentContainerStyle={styles.content}>
          {page.actionGroups.map(({ label, actions }) => (
            <MenuGroup key={label} label={label}>
              {actions.map((action) => (
                <MenuChip key={action.label} label={action.label} onPress={() => runMenuAction(action)} />
              ))}
            </MenuGroup>
          ))}
          <SwitchGroups environment={environment} names={page.switchNames} />
          {page === LOG_PAGE && <LogList store={environment.store} />}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { fontSize: 22, fontWeight: '700', color: colors.ink },
  tabs: { flexDirection: 'row', borderBottomWidth: borderWidths.thin, borderColor: colors.disabled },
  tab: { flex: 1, minHeight: targetSizes.minimum, alignItems: 'center', justifyContent: 'center' },
  selectedTab: { boxShadow: `inset 0 -3px 0 ${colors.brand}` },
  tabLabel: { fontSize: 15, fontWeight: '600', color: colors.ink },
  error: { padding: spacing.lg, fontSize: 15, color: colors.red, backgroundColor: colors.redTint },
  content: { gap: spacing.xl, padding: spacing.lg },
});
