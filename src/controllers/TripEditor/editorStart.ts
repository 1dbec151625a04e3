import { TRIP_NAME_MAX_LENGTH } from '../../constants/limits';
import type { CheckpointDraft, SavedTrip, TripDraft } from '../../types/records';
import type { Schedule, Stop, TripLeg } from '../../types/transit';
import { proposeReturnLeg } from '../Transit/returnLeg';
import { doesLegMatchSchedule } from '../Transit/tripLegs';
import { createStepHistory, type EditorStep, type StepHistory } from './editorSteps';
import { restoreSelection } from './legSelection';
import { EMPTY_TRIP_DETAILS, getTripDetails, type TripDetails } from './tripDetails';

export type EditorNotice = { title: string; message: string };

/** What the editor opens with. */
export type EditorStart = {
  editorName: string;
  ids: Pick<TripDraft, 'id' | 'outboundTripId'>;
  leg: TripLeg | null;
  checkpoints: CheckpointDraft[];
  details: TripDetails;
  history: StepHistory;
  /** Explains the opening step. It is shown there until the leg changes. */
  notice: EditorNotice | null;
  /** The first step lists the stops near it, in place of those near the phone. */
  originStop: Stop | null;
};

const REVIEW_HISTORY: StepHistory = { previousSteps: [], step: 'review' };

const NEW_TRIP_START: EditorStart = {
  editorName: 'New trip',
  ids: { id: null, outboundTripId: null },
  leg: null,
  checkpoints: [],
  details: EMPTY_TRIP_DETAILS,
  history: createStepHistory('boardStop'),
  notice: null,
  originStop: null,
};

/** The first step whose saved choice the schedule no longer has, and why. */
function findRepair(schedule: Schedule, leg: TripLeg): { step: EditorStep; message: string } {
  const { boardStop, option } = restoreSelection(schedule, leg);
  if (!boardStop) {
    return {
      step: 'boardStop',
      message: `${leg.boardStop.name} has changed or closed. Pick where to get on.`,
    };
  }
  if (option?.route.id !== leg.routeId || option.directionId !== leg.directionId) {
    return { step: 'route', message: `Bus ${leg.routeShortName} has changed at this stop. Pick a bus.` };
  }
  return {
    step: 'alightStop',
    message: `Bus ${leg.routeShortName} has changed at ${leg.alightStop.name}. Pick where to get off.`,
  };
}

function createEditStart(schedule: Schedule, trip: SavedTrip): EditorStart {
  const { routeId, routeShortName, directionId, boardStop, alightStop } = trip;
  const start: EditorStart = {
    editorName: 'Edit trip',
    ids: { id: trip.id, outboundTripId: trip.outboundTripId },
    leg: { routeId, routeShortName, directionId, boardStop, alightStop },
    checkpoints: trip.checkpoints,
    details: getTripDetails(trip),
    history: REVIEW_HISTORY,
    notice: null,
    originStop: boardStop,
  };
  if (doesLegMatchSchedule(schedule, trip)) return start;

  const { step, message } = findRepair(schedule, trip);
  return {
    ...start,
    editorName: 'Fix trip',
    history: createStepHistory(step),
    notice: { title: 'The bus schedule changed', message },
  };
}

function createReturnStart(schedule: Schedule, outboundTrip: SavedTrip): EditorStart {
  const leg = proposeReturnLeg(schedule, outboundTrip);
  const name = `Home from ${outboundTrip.name}`;
  const start: EditorStart = {
    ...NEW_TRIP_START,
    editorName: 'Trip home',
    ids: { id: null, outboundTripId: outboundTrip.id },
    leg,
    details: { ...EMPTY_TRIP_DETAILS, name: name.length <= TRIP_NAME_MAX_LENGTH ? name : 'Home' },
    originStop: outboundTrip.alightStop,
  };
  if (!leg) {
    return { ...start, notice: { title: 'No direct bus goes back', message: 'Choose the stops yourself.' } };
  }
  return {
    ...start,
    history: REVIEW_HISTORY,
    notice: { title: 'Is this the right way home?', message: 'Tap anything to change it, then save.' },
  };
}

export function createEditorStart(
  schedule: Schedule,
  { trip, outboundTrip }: { trip?: SavedTrip; outboundTrip?: SavedTrip },
): EditorStart {
  if (trip) return createEditStart(schedule, trip);
  return outboundTrip ? createReturnStart(schedule, outboundTrip) : NEW_TRIP_START;
}
