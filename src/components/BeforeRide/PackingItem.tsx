import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, colors, iconSizes, radii, spacing, targetSizes } from '../../constants/theme';
import { useSetting } from '../../hooks/useAppData';
import { useSpeech } from '../../hooks/useSpeech';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

type PackingItemProps = { name: string };

export function PackingItem({ name }: PackingItemProps) {
  const [isPacked, setIsPacked] = useState(false);
  const isVoiceOn = useSetting('voice');
  const speakText = useSpeech();

  function toggleItem() {
    // A rider who cannot read hears which item this is.
    if (isVoiceOn && !isPacked) speakText(name);
    setIsPacked(!isPacked);
  }

  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isPacked}
      onPress={toggleItem}
      style={[styles.item, isPacked && styles.packed]}
    >
      <Icon
        name={isPacked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isPacked ? colors.green : colors.outline}
        size={iconSizes.lg}
      />
      <AppText variant="lead" style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.rider,
    padding: spacing.md,
    borderWidth: borderWidths.thick,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  packed: { borderColor: colors.green, backgroundColor: colors.greenTint },
  name: { flex: 1 },
});
