import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnlockView } from '../components/Pin/UnlockView';
import { useIsCaregiverMode } from '../hooks/useAppData';

type CaregiverGuardProps = { onBack?(): void; children: ReactNode };

/** Shows the PIN pad in place of a caregiver screen. An open screen stays mounted, so a lock loses no work. */
export function CaregiverGuard({ onBack, children }: CaregiverGuardProps) {
  const isCaregiverMode = useIsCaregiverMode();
  const [hasOpened, setHasOpened] = useState(isCaregiverMode);
  if (isCaregiverMode && !hasOpened) setHasOpened(true);

  return (
    <>
      <View collapsable={false} style={isCaregiverMode ? styles.visible : styles.hidden}>
        {hasOpened && children}
      </View>
      {!isCaregiverMode && <UnlockView onBack={onBack} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
