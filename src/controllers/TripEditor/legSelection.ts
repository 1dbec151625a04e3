import type { Schedule, Stop, TripLeg } from '../../types/transit';
import { getBoardingOptions, type BoardingOption } from '../Transit/boardingOptions';
import { isSameStop } from '../Transit/isSameStop';
import { createStopVisit } from '../Transit/tripLegs';

/** The choices of the first three steps. `alightIndex` indexes the stops of `option.pattern`. */
export type LegSelection = {
  boardStop: Stop | null;
  option: BoardingOption | null;
  alightIndex: number | null;
};

const EMPTY_SELECTION: LegSelection = { boardStop: null, option: null, alightIndex: null };

export type AlightStatus = 'earlier' | 'boarding' | 'noDropOff' | 'selectable';

export function getAlightStatus({ pattern, boardIndex }: BoardingOption, stopIndex: number): AlightStatus {
  if (stopIndex < boardIndex) return 'earlier';
  if (stopIndex === boardIndex) return 'boarding';
  return pattern.stops[stopIndex]?.canAlight ? 'selectable' : 'noDropOff';
}

function findAlightIndex(option: BoardingOption, { alightStop }: TripLeg): number | null {
  const stopIndexes = option.pattern.stops.flatMap(({ stop }, index) =>
    getAlightStatus(option, index) === 'selectable' && isSameStop(alightStop, stop) ? index : [],
  );
  const isSameVisit = (index: number) =>
    createStopVisit(option.pattern, index).visitIndex === alightStop.visitIndex;
  return stopIndexes.find(isSameVisit) ?? stopIndexes[0] ?? null;
}

function findOption(schedule: Schedule, boardStop: Stop, leg: TripLeg): BoardingOption | null {
  const options = getBoardingOptions(schedule, boardStop.id).filter(
    ({ route }) => route.shortName === leg.routeShortName,
  );
  const reachingOptions = options.filter((option) => findAlightIndex(option, leg) !== null);
  const isSameDirection = ({ directionId }: BoardingOption) => directionId === leg.directionId;
  const isSameVisit = ({ pattern, boardIndex }: BoardingOption) =>
    createStopVisit(pattern, boardIndex).visitIndex === leg.boardStop.visitIndex;
  return (
    reachingOptions.filter(isSameDirection).find(isSameVisit) ??
    reachingOptions[0] ??
    options.find(isSameDirection) ??
    null
  );
}

/** Preselects the alighting stop of `previousLeg` if `option` reaches it. */
export function selectOption(
  boardStop: Stop,
  option: BoardingOption,
  previousLeg: TripLeg | null,
): LegSelection {
  return { boardStop, option, alightIndex: previousLeg && findAlightIndex(option, previousLeg) };
}

/** Preselects the route of `previousLeg` if it serves `boardStop`. */
export function selectBoardStop(
  schedule: Schedule,
  boardStop: Stop,
  previousLeg: TripLeg | null,
): LegSelection {
  const option = previousLeg && findOption(schedule, boardStop, previousLeg);
  return option ? selectOption(boardStop, option, previousLeg) : { ...EMPTY_SELECTION, boardStop };
}

/** The choices that `leg` stands for, as far as the schedule still has them. */
export function restoreSelection(schedule: Schedule, leg: TripLeg | null): LegSelection {
  if (!leg) return EMPTY_SELECTION;
  const boardStop = schedule.getStop(leg.boardStop.id);
  const isStopCurrent = boardStop !== undefined && isSameStop(leg.boardStop, boardStop);
  return isStopCurrent ? selectBoardStop(schedule, boardStop, leg) : EMPTY_SELECTION;
}
