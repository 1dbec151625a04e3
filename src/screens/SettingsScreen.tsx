import { LockButton } from '../components/Caregiver/LockButton';
import { SectionHeading } from '../components/Caregiver/SectionHeading';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { AboutCard } from '../components/Settings/AboutCard';
import { GuidanceCard } from '../components/Settings/GuidanceCard';
import { PermissionsCard } from '../components/Settings/PermissionsCard';
import { PrivacyCard } from '../components/Settings/PrivacyCard';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen header={<Header title="Settings" onBack={navigation.goBack} action={<LockButton />} />}>
      <ScrollContent>
        <GuidanceCard />
        <SectionHeading title="Phone permissions" />
        <PermissionsCard />
        <SectionHeading title="PIN and data" />
        <PrivacyCard />
        <SectionHeading title="About" />
        <AboutCard />
      </ScrollContent>
    </Screen>
  );
}
