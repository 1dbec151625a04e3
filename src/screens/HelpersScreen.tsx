import { FooterButton } from '../components/Common/FooterButton';
import { Header } from '../components/Common/Header';
import { Notice } from '../components/Common/Notice';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { HelperRow } from '../components/Helpers/HelperRow';
import { HELPER_MAX_COUNT } from '../constants/limits';
import { useHelpers } from '../hooks/useAppData';
import type { ScreenProps } from '../types/navigation';

export function HelpersScreen({ navigation }: ScreenProps<'Helpers'>) {
  const helpers = useHelpers();
  const isFull = helpers.length >= HELPER_MAX_COUNT;

  const addButton = (
    <FooterButton
      label="Add helper"
      icon="person-add"
      onPress={() => navigation.navigate('HelperEditor', {})}
    />
  );

  return (
    <Screen
      header={<Header title="Helpers" subtitle="Who the rider can call or text" onBack={navigation.goBack} />}
      footer={!isFull && addButton}
    >
      <ScrollContent isCentered={helpers.length === 0}>
        {helpers.length === 0 && (
          <StateCard
            icon="people"
            title="No helpers yet"
            message="Add someone the rider can call or text from the bus."
          />
        )}
        {helpers.map((helper) => (
          <HelperRow
            key={helper.id}
            helper={helper}
            onEdit={() => navigation.navigate('HelperEditor', { helperId: helper.id })}
          />
        ))}
        {isFull && (
          <Notice message={`Help holds up to ${HELPER_MAX_COUNT} helpers. Delete one to add another.`} />
        )}
      </ScrollContent>
    </Screen>
  );
}
