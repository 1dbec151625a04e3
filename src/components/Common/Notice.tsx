import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

type NoticeProps = {
  title?: string;
  message: string;
  icon?: IconName;
  /** For a notice that answers the user's action. */
  isAnnounced?: boolean;
  maxTextScale?: number;
  /** The next step, as a button. */
  children?: ReactNode;
};

export function Notice({
  title,
  message,
  icon = 'information-circle',
  isAnnounced = false,
  maxTextScale,
  children,
}: NoticeProps) {
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={styles.notice}>
      <View accessible style={styles.row}>
        <Icon name={icon} color={colors.ink} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="label" maxScale={maxTextScale}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" maxScale={maxTextScale}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.notice,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
