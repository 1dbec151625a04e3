import { useRef, useState } from 'react';

import { CITY } from '../../constants/city';
import { composeHelpText } from '../../controllers/Help/composeHelpText';
import { findHelpFix } from '../../controllers/Help/findHelpFix';
import { formatPhone } from '../../controllers/Helpers/phoneNumbers';
import { requestConfirmation, showMessage } from '../../stores/dialogStore';
import { closeHelp } from '../../stores/helpStore';
import type { Helper, HelpMessageKind, RideEventData } from '../../types/records';
import { useContainer } from '../useContainer';
import { useIsPractice } from './useIsPractice';

type ContactRequest = {
  event: RideEventData;
  /** Completes "On a real trip, this would...". */
  practiceDescription: string;
  displayNumber: string;
  openApp(): Promise<void>;
};

/** Opens the phone's dialer or composer, logs it and closes Help. In a practice it contacts nobody. */
export function useHelperContact() {
  const { services, ride } = useContainer();
  const isPractice = useIsPractice();
  const isOpeningRef = useRef(false);
  /** The text that is waiting for a position. */
  const [pendingText, setPendingText] = useState<{ helperId: string; kind: HelpMessageKind } | null>(null);

  async function openContact({ event, practiceDescription, displayNumber, openApp }: ContactRequest) {
    if (isPractice) {
      showMessage({
        title: 'This is only practice',
        message: `On a real trip, this would ${practiceDescription}.`,
      });
      return;
    }
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    void ride.recordEvent(event);
    try {
      await openApp();
      closeHelp();
    } catch {
      showMessage({
        title: 'That did not open',
        message: `Ask a bus driver or someone near you to call ${displayNumber}.`,
      });
    } finally {
      isOpeningRef.current = false;
      setPendingText(null);
    }
  }

  function callHelper(helper: Helper) {
    return openContact({
      event: { type: 'helpCall', detail: 'helper' },
      practiceDescription: `call ${helper.name}`,
      displayNumber: formatPhone(helper.phone),
      openApp: () => services.appLauncher.openDialer(helper.phone),
    });
  }

  async function callEmergencyNumber() {
    const isConfirmed = await requestConfirmation({
      title: `Call ${CITY.emergencyNumber}?`,
      message: isPractice
        ? 'This is practice, so nobody is called. On a real trip, call only if someone is hurt or in danger.'
        : 'Call only if someone is hurt or in danger.',
      confirmLabel: `Yes, call ${CITY.emergencyNumber}`,
      cancelLabel: 'No, go back',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await openContact({
      event: { type: 'helpCall', detail: 'emergency' },
      practiceDescription: `call ${CITY.emergencyNumber}`,
      displayNumber: CITY.emergencyNumber,
      openApp: () => services.appLauncher.openDialer(CITY.emergencyNumber),
    });
  }

  function textHelper(helper: Helper, kind: HelpMessageKind) {
    return openContact({
      event: { type: 'helpText', detail: kind },
      practiceDescription: `open a text to ${helper.name}. Then you would press Send`,
      displayNumber: formatPhone(helper.phone),
      async openApp() {
        setPendingText({ helperId: helper.id, kind });
        const fix = await findHelpFix(services, ride.getLastFix());
        const body = composeHelpText(services.schedule, kind, fix, services.clock.getNowMs());
        await services.appLauncher.openTextComposer(helper.phone, body);
      },
    });
  }

  return { callHelper, callEmergencyNumber, textHelper, pendingText };
}
