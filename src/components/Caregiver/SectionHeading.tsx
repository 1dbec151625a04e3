import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';

type SectionHeadingProps = { title: string };

/** Names the card below it. */
export function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <AppText role="heading" variant="label" color={colors.textSecondary} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
});
