import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import type { DriverRequest } from '../../controllers/Help/getDriverRequest';
import { formatPhone } from '../../controllers/Helpers/phoneNumbers';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Helper } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Photo } from '../Common/Photo';
import { fitFontSize } from '../../utils/textFitting';

// The driver reads the card, so its size follows the screen and not the rider's text size setting.
const REQUEST_TEXT = { maxFontSize: 64, lineHeightRatio: 1.1 };
/** The share of the window's height that the request may take. */
const REQUEST_HEIGHT_RATIOS = { fullScreen: 0.38, preview: 0.12 };
const PHOTO_MIN_HEIGHT = 72;
/** The page margin and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

type DriverCardProps = {
  request: DriverRequest;
  note: string;
  helper: Helper | undefined;
  size?: keyof typeof REQUEST_HEIGHT_RATIOS;
};

export function DriverCard({ request: { text, stop }, note, helper, size = 'fullScreen' }: DriverCardProps) {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const maxScale = useIsCompactLayout() ? 1 : FIXED_BAR_MAX_TEXT_SCALE;
  const { maxFontSize, lineHeightRatio } = REQUEST_TEXT;
  const fontSize = fitFontSize(stop ? `${text} ${stop.name}` : text, {
    maxFontSize,
    lineHeightRatio,
    width: width - HORIZONTAL_INSET,
    height: height * REQUEST_HEIGHT_RATIOS[size],
  });
  const requestStyle = { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };

  return (
    <View style={styles.card}>
      <View style={[styles.request, !stop && styles.expanded]}>
        <AppText role="heading" variant="instruction" color={colors.white} style={requestStyle}>
          {text}
          {stop && (
            <AppText variant="instruction" color={colors.amber} style={requestStyle}>
              {` ${stop.name}`}
            </AppText>
          )}
        </AppText>
        {stop && (
          <AppText variant="title" color={colors.white} maxScale={maxScale}>
            Stop {stop.code}
          </AppText>
        )}
      </View>
      {stop && <Photo photoFile={stop.photoFile} subject="stop" style={styles.photo} />}
      {note !== '' && (
        <AppText variant="lead" maxScale={maxScale} style={styles.note}>
          {note}
        </AppText>
      )}
      {helper && (
        <View accessible style={styles.helper}>
          <AppText variant="bodyStrong" color={colors.textSecondary} maxScale={maxScale}>
            My helper is {helper.name}
          </AppText>
          <AppText variant="title" maxScale={maxScale}>
            {formatPhone(helper.phone)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: borderWidths.thin,
    borderColor: colors.disabled,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  request: { justifyContent: 'center', gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.navy },
  expanded: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: PHOTO_MIN_HEIGHT },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.notice },
  helper: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
