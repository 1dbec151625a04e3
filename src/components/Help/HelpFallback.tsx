import { useHelperContact } from '../../hooks/Help/useHelperContact';
import { useHelpers } from '../../hooks/useAppData';
import { useBackHandler } from '../../hooks/useBackHandler';
import { closeHelp } from '../../stores/helpStore';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { CloseHelpButton } from './CloseHelpButton';
import { EmergencyButton } from './EmergencyButton';

/** Shown after a render error in Help, so it uses no sheet, photo or trip. */
export function HelpFallback() {
  const helpers = useHelpers();
  const { callHelper } = useHelperContact();
  useBackHandler(closeHelp);

  return (
    <Screen header={<Header title="Help" icon="hand-left" action={<CloseHelpButton />} />}>
      <ScrollContent>
        <StateCard icon="call" title="Ask for help" message="A bus driver can help you.">
          {helpers.map((helper) => (
            <Button
              key={helper.id}
              label={`Call ${helper.name}`}
              icon="call"
              size="large"
              onPress={() => callHelper(helper)}
            />
          ))}
        </StateCard>
        <EmergencyButton />
      </ScrollContent>
    </Screen>
  );
}
