import type { IconName } from '../../types/icon';
import type { Helper, HelpMessageKind } from '../../types/records';
import type { InstructionKind, RideAction, RidePhase } from '../../types/ride';

/** A longer name would wrap a button over several lines. */
const MAX_BUTTON_NAME_LENGTH = 14;

export type StepAction = {
  label: string;
  icon?: IconName;
  onPress(): void;
  /** `advance` confirms what the instruction asked for; `override` changes the step against it. */
  effect: 'advance' | 'override' | 'contact';
  isFilled: boolean;
  isBusy?: boolean;
  /** An optional button scrolls with the detail, so that it never takes the main button's position. */
  isOptional?: boolean;
};

type StepFacts = {
  kind: InstructionKind;
  phase: RidePhase;
  canUndoBoarding: boolean;
  isSignalWeak: boolean;
  /** No bus is coming, or the expected one never came. */
  isBusMissing: boolean;
  helper: Helper | undefined;
};

export type StepHandlers = {
  performAction(action: Exclude<RideAction, 'endTrip'>): void;
  callHelper(helper: Helper): void;
  textHelper(helper: Helper, kind: HelpMessageKind): void;
  openHelp(): void;
  finishTrip(): void;
  isFinishing: boolean;
};

function createAction(
  label: string,
  icon: IconName,
  effect: StepAction['effect'],
  onPress: () => void,
): StepAction {
  return { label, icon, effect, onPress, isFilled: effect !== 'override' };
}

function toOutlined(action: StepAction): StepAction {
  return { ...action, isFilled: false };
}

/** Without a saved helper, Help takes the place of a call or an urgent text. */
function createContactActions(
  helper: Helper | undefined,
  { openHelp, callHelper, textHelper }: StepHandlers,
) {
  const help = createAction('Get help', 'hand-left', 'contact', openHelp);
  if (!helper) return { help, call: help, missedStopText: help, arrivalTexts: [] };
  const isNameShort = helper.name.length <= MAX_BUTTON_NAME_LENGTH;
  const name = isNameShort ? helper.name : 'my helper';
  const createText = (label: string, kind: HelpMessageKind) =>
    createAction(label, 'chatbubble', 'contact', () => textHelper(helper, kind));
  return {
    help,
    call: createAction(`Call ${name}`, 'call', 'contact', () => callHelper(helper)),
    missedStopText: createText(`Text ${name}`, 'missedStop'),
    arrivalTexts: [
      toOutlined(createText(isNameShort ? `Text ${name}: I arrived` : 'Text: I arrived', 'arrived')),
    ],
  };
}

/** The step's buttons, the most important first. */
export function getStepActions(facts: StepFacts, handlers: StepHandlers): StepAction[] {
  const { performAction, finishTrip, isFinishing } = handlers;
  const { help, call, missedStopText, arrivalTexts } = createContactActions(facts.helper, handlers);
  const atStop = createAction('I am at the stop', 'location', 'advance', () =>
    performAction('confirmAtStop'),
  );
  const offBus = createAction('I am off the bus', 'walk', 'advance', () => performAction('confirmOffBus'));
  const createOnBus = (effect: StepAction['effect']) =>
    createAction('I am on the bus', 'bus', effect, () => performAction('confirmOnBus'));
  const waitingActions = [
    createOnBus('override'),
    ...(facts.isBusMissing ? [{ ...help, isOptional: true }] : []),
  ];
  const undoActions = facts.canUndoBoarding
    ? [
        createAction('I am not on the bus', 'close-circle', 'override', () =>
          performAction('confirmNotOnBus'),
        ),
      ]
    : [];

  switch (facts.kind) {
    case 'goToStop':
      return [atStop];
    case 'waitForBus':
    case 'busLate':
      return waitingActions;
    case 'getOnBus':
      return [createOnBus('advance')];
    case 'stayOnBus':
    case 'bellWarning':
    case 'ringBell':
      return undoActions;
    case 'checkpoint':
      return [];
    case 'getOff':
      // Without fixes the arrival cannot be detected.
      return facts.isSignalWeak ? [offBus] : [];
    case 'arrived':
      return [offBus, ...arrivalTexts];
    case 'offBus':
      return [
        { ...createAction('Done', 'checkmark', 'advance', finishTrip), isBusy: isFinishing },
        ...arrivalTexts,
      ];
    case 'missedStop':
      return [missedStopText, toOutlined(offBus)];
    case 'stayHere':
      return [call];
    case 'wrongBus':
      return [help, ...undoActions];
    case 'weakSignal':
      if (facts.phase === 'walkingToStop') return [atStop];
      return facts.phase === 'waiting' ? waitingActions : undoActions;
  }
}

/** Splits a step's buttons into those that are always in view and those that scroll with its detail. */
export function splitStepActions(actions: StepAction[], fixedButtonCount: number) {
  const fixedActions = actions.filter(({ isOptional }) => !isOptional).slice(0, fixedButtonCount);
  return { fixedActions, scrollingActions: actions.filter((action) => !fixedActions.includes(action)) };
}
