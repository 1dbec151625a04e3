import { ScrollContent } from '../components/Common/ScrollContent';
import { ConsentNotice } from '../components/Consent/ConsentNotice';
import { HelperPage } from '../components/FirstRun/HelperPage';
import { PermissionPage } from '../components/FirstRun/PermissionPage';
import { SetupPage } from '../components/FirstRun/SetupPage';
import { WelcomePage } from '../components/FirstRun/WelcomePage';
import { NewPinPad } from '../components/Pin/NewPinPad';
import { RecoveryCodeCard } from '../components/Pin/RecoveryCodeCard';
import { useFirstRun } from '../hooks/FirstRun/useFirstRun';
import { useFirstRunSteps } from '../hooks/FirstRun/useFirstRunSteps';

export function FirstRunScreen() {
  const { step, goToStep, goBack } = useFirstRunSteps();
  const { helperForm, recoveryCode, saveConsent, createPin, completeFirstRun } = useFirstRun();

  async function answerConsent(hasConsent: boolean) {
    if (await saveConsent(hasConsent)) goToStep('pin');
  }

  async function savePin(newPin: string) {
    await createPin(newPin);
    goToStep('recoveryCode');
  }

  // The keys give each page its own state and scroll position.
  switch (step) {
    case undefined:
      return <WelcomePage onNext={() => goToStep('consent')} />;
    case 'consent':
      return (
        <SetupPage
          key={step}
          step={step}
          onBack={goBack}
          mainAction={{ label: 'I agree', onPress: () => answerConsent(true) }}
          secondaryAction={{ label: 'No thanks', onPress: () => answerConsent(false) }}
        >
          <ScrollContent>
            <ConsentNotice />
          </ScrollContent>
        </SetupPage>
      );
    case 'pin': {
      const keepPinAction = { label: 'Keep the same PIN', onPress: () => goToStep('recoveryCode') };
      return (
        <SetupPage
          key={step}
          step={step}
          onBack={goBack}
          mainAction={recoveryCode === null ? undefined : keepPinAction}
        >
          <NewPinPad onSave={savePin} />
        </SetupPage>
      );
    }
    case 'recoveryCode':
      return (
        <SetupPage
          key={step}
          step={step}
          onBack={goBack}
          mainAction={{ label: 'I wrote it down', onPress: () => goToStep('location') }}
        >
          <ScrollContent isCentered>
            {recoveryCode !== null && <RecoveryCodeCard recoveryCode={recoveryCode} />}
          </ScrollContent>
        </SetupPage>
      );
    case 'location':
      return (
        <PermissionPage
          key={step}
          kind={step}
          onBack={goBack}
          onNext={(isGranted) => goToStep(isGranted ? 'backgroundLocation' : 'notifications')}
        />
      );
    case 'backgroundLocation':
      return (
        <PermissionPage key={step} kind={step} onBack={goBack} onNext={() => goToStep('notifications')} />
      );
    case 'notifications':
      return <PermissionPage key={step} kind={step} onBack={goBack} onNext={() => goToStep('helper')} />;
    case 'helper':
      return <HelperPage helperForm={helperForm} onBack={goBack} onNext={completeFirstRun} />;
  }
}
