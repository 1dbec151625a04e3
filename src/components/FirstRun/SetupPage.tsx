import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SETUP_STEPS, type SetupStep } from '../../hooks/FirstRun/useFirstRunSteps';
import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FooterButton } from '../Common/FooterButton';
import { Header } from '../Common/Header';
import { Screen } from '../Common/Screen';
import { StepProgress } from '../Common/StepProgress';

const STEP_TITLES: Record<SetupStep, string> = {
  consent: 'Join the study?',
  pin: 'Caregiver PIN',
  recoveryCode: 'Recovery code',
  location: 'Use location?',
  backgroundLocation: 'Location always?',
  notifications: 'Show alerts?',
  helper: 'Who can help?',
};

type PageAction = { label: string; onPress(): void; isBusy?: boolean };

type SetupPageProps = {
  step: SetupStep;
  onBack(): void;
  mainAction?: PageAction;
  secondaryAction?: PageAction;
  children: ReactNode;
};

export function SetupPage({ step, onBack, mainAction, secondaryAction, children }: SetupPageProps) {
  const stepIndex = SETUP_STEPS.indexOf(step);
  // A double tap on the previous page must not give consent or skip the recovery code.
  const isPressGuarded = useIsPressGuarded(step);
  useAnnouncement(STEP_TITLES[step]);

  return (
    <Screen
      header={
        <Header
          title={STEP_TITLES[step]}
          subtitle={`Step ${stepIndex + 1} of ${SETUP_STEPS.length}`}
          onBack={onBack}
        >
          <StepProgress stepIndex={stepIndex} stepCount={SETUP_STEPS.length} />
        </Header>
      }
      footer={
        mainAction && (
          <View style={[styles.actions, isPressGuarded && styles.guarded]}>
            {secondaryAction && (
              <FooterButton {...secondaryAction} variant="outlined" style={styles.action} />
            )}
            <FooterButton {...mainAction} style={styles.action} />
          </View>
        )
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  guarded: { pointerEvents: 'none' },
  action: { flexGrow: 1 },
});
