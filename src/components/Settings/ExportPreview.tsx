import { ScrollView, StyleSheet, View } from 'react-native';

import { borderWidths, colors, iconSizes, spacing } from '../../constants/theme';
import { describeColumn } from '../../controllers/RideLog/describeColumn';
import type { RideLogExport } from '../../types/dataControllers';
import { formatCount } from '../../utils/formatCount';
import { SectionHeading } from '../Caregiver/SectionHeading';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { RowContent } from '../Common/RowContent';

const PREVIEW_ROW_COUNT = 5;

type ExportPreviewProps = { rideLogExport: RideLogExport };

export function ExportPreview({ rideLogExport: { rideIds, columns, rows } }: ExportPreviewProps) {
  const previewRows = rows.slice(0, PREVIEW_ROW_COUNT);

  return (
    <>
      <Card>
        <RowContent
          icon="document-text"
          iconColor={colors.blue}
          title={`${formatCount(rideIds.length, 'ride')} in the file`}
          detail={`A spreadsheet with ${formatCount(rows.length, 'row')}`}
        />
        <RowContent
          icon="eye-off"
          iconColor={colors.green}
          title="No names or places"
          detail="No phone numbers, dates or clock times. An email still shows who sent it."
        />
      </Card>
      <SectionHeading title="What each row holds" />
      <Card>
        {columns.map((column) => (
          <View key={column} style={styles.description}>
            <Icon name="checkmark" color={colors.brand} size={iconSizes.sm} />
            <AppText variant="caption" style={styles.descriptionText}>
              {describeColumn(column)}
            </AppText>
          </View>
        ))}
      </Card>
      <SectionHeading title="The first rows" />
      <Card>
        <ScrollView horizontal tabIndex={0}>
          {columns.map((column, columnIndex) => (
            <View key={column} accessible>
              <AppText variant="captionStrong" color={colors.brandStrong} style={styles.cell}>
                {column}
              </AppText>
              {previewRows.map((row, rowIndex) => (
                <AppText key={rowIndex} variant="caption" style={[styles.cell, styles.valueCell]}>
                  {row[columnIndex] === '' ? '–' : row[columnIndex]}
                </AppText>
              ))}
            </View>
          ))}
        </ScrollView>
        <AppText variant="caption" color={colors.textSecondary}>
          Swipe sideways to see every column.
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  descriptionText: { flex: 1 },
  cell: { paddingVertical: spacing.sm, paddingRight: spacing.xl },
  valueCell: { borderTopWidth: borderWidths.thin, borderTopColor: colors.line },
});
