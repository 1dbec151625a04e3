import { StyleSheet, View } from 'react-native';

import { CITY } from '../../constants/city';
import { colors, spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ReadAloudButton } from '../Common/ReadAloudButton';
import { RowContent } from '../Common/RowContent';

type NoticeItem = { icon: IconName; color: string; title: string; text: string };

// "What the log holds" must cover every column in `EXPORT_COLUMNS`.
const ITEMS: NoticeItem[] = [
  {
    icon: 'school',
    color: colors.brand,
    title: 'NextBell is for research',
    text: 'Researchers want to learn what helps people ride the bus. If you agree, your caregiver can send them a log of your rides. The app sends nothing by itself.',
  },
  {
    icon: 'bus',
    color: colors.blue,
    title: `It works only in ${CITY.name}`,
    text: 'It does not know the buses in other cities.',
  },
  {
    icon: 'list',
    color: colors.navy,
    title: 'What the log holds',
    text: 'A random code, the ride’s number and study day, each step and how long it took, when you asked for help, and how the ride ended. Also your bell setting and the app’s version.',
  },
  {
    icon: 'eye-off',
    color: colors.green,
    title: 'What the log never holds',
    text: 'No names, phone numbers, photos, places, dates or clock times.',
  },
  {
    icon: 'battery-half',
    color: colors.brown,
    title: 'Rides use a lot of battery',
    text: 'The phone follows where you are during a ride. Charge it before you go.',
  },
  {
    icon: 'heart',
    color: colors.brand,
    title: 'You can say no',
    text: 'NextBell guides you either way. You can change your mind in Settings.',
  },
];

const SPOKEN_NOTICE = ITEMS.map(({ title, text }) => `${title}. ${text}`).join(' ');

export function ConsentNotice() {
  return (
    <Card style={styles.card}>
      <ReadAloudButton text={SPOKEN_NOTICE} />
      {ITEMS.map(({ icon, color, title, text }) => (
        <View key={title} accessible style={styles.item}>
          <RowContent icon={icon} iconColor={color} title={title} />
          <AppText color={colors.textSecondary}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  item: { gap: spacing.sm },
});
