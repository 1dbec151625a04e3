import { createTripLeg } from '../../../src/controllers/Transit/legPatterns';
import { createEditorStart } from '../../../src/controllers/TripEditor/editorStart';
import { getAlightStatus, restoreSelection } from '../../../src/controllers/TripEditor/legSelection';
import { loadSampleSchedule } from '../../builders/loadSampleSchedule';
import { buildTripDraft } from '../../builders/records';
import { buildLeg } from '../../builders/rides';

let schedule;

beforeAll(async () => {
  schedule = await loadSampleSchedule();
});

describe('createEditorStart', () => {
  it.each([
    ['review', 'a trip that matches the schedule', () => ({})],
    ['boardStop', 'a removed boarding stop', (leg) => ({ boardStop: { ...leg.boardStop, id: 'removed' } })],
    ['boardStop', 'a moved boarding stop', (leg) => ({ boardStop: { ...leg.boardStop, lat: 48 } })],
    ['route', 'a removed route', () => ({ routeId: '99', routeShortName: '99' })],
    ['route', 'a route with a new id', () => ({ routeId: 'old-14' })],
    [
      'alightStop',
      'a removed alighting stop',
      (leg) => ({ alightStop: { ...leg.alightStop, id: 'removed' } }),
    ],
  ])('opens at %s for %s', (expectedStep, _, getChanges) => {
    const leg = buildLeg(schedule);
    const trip = buildTripDraft({ ...leg, ...getChanges(leg) });

    expect(createEditorStart(schedule, { trip }).history.step).toBe(expectedStep);
  });

  it('names the trip home "Home" when the longer name would exceed the limit', () => {
    const outboundTrip = buildTripDraft({ ...buildLeg(schedule), name: 'x'.repeat(40) });

    expect(createEditorStart(schedule, { outboundTrip }).details.name).toBe('Home');
  });
});

describe('restoreSelection', () => {
  it.each([
    ['the first branch', { routeId: '3', headsign: 'Hospital' }],
    ['the second branch', { routeId: '3', headsign: 'Airport' }],
    ['a whole loop', { routeId: '7', boardIndex: 0, alightIndex: 11 }],
  ])('selects the same leg again on %s', (_name, legOptions) => {
    const leg = buildLeg(schedule, legOptions);

    const { option, alightIndex } = restoreSelection(schedule, leg);

    expect(createTripLeg(schedule, { ...option, alightIndex })).toEqual(leg);
  });
});

describe('getAlightStatus', () => {
  it('refuses a later stop without drop-off', () => {
    const option = { boardIndex: 0, pattern: { stops: [{ canAlight: false }, { canAlight: false }] } };

    expect(getAlightStatus(option, 1)).toBe('noDropOff');
  });
});
