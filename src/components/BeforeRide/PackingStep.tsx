import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePrompt } from '../../hooks/usePrompt';
import { FooterButton } from '../Common/FooterButton';
import { PillButton } from '../Common/PillButton';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { PackingItem } from './PackingItem';

type PackingStepProps = { header: ReactNode; packingList: string[]; onReady(): void };

export function PackingStep({ header, packingList, onReady }: PackingStepProps) {
  const repeatPrompt = usePrompt(`Bring these things. ${packingList.join('. ')}.`);

  return (
    <Screen
      header={header}
      footer={<FooterButton label="I have everything" icon="checkmark" onPress={onReady} />}
    >
      <ScrollContent>
        <StateCard icon="bag-handle" title="Bring these things">
          <View style={styles.items}>
            {packingList.map((name, index) => (
              <PackingItem key={index} name={name} />
            ))}
          </View>
          <PillButton label="Say it again" icon="volume-high" onPress={repeatPrompt} />
        </StateCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm, marginBottom: spacing.sm },
});
