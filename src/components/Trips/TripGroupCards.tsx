import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { TripGroup } from '../../controllers/TripCard/groupTrips';
import { AppText } from '../Common/AppText';
import { IconCircle } from '../Common/IconCircle';
import { TripCard } from './TripCard';

type TripGroupCardsProps = { group: TripGroup };

export function TripGroupCards({ group: { trip, returnTrips } }: TripGroupCardsProps) {
  return (
    <View style={styles.group}>
      <TripCard trip={trip} />
      {returnTrips.map((returnTrip) => (
        <View key={returnTrip.id}>
          <View style={styles.connector}>
            <IconCircle name="home" backgroundColor={colors.brandStrong} />
            <AppText variant="label" color={colors.brandStrong} style={styles.connectorText}>
              And the trip back
            </AppText>
          </View>
          <TripCard trip={returnTrip} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.sheet, backgroundColor: colors.brandTint },
  connector: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  connectorText: { flex: 1 },
});
