import { describeDriverCard, getDriverRequest } from '../../../src/controllers/Help/getDriverRequest';
import { buildHelperDraft, buildTripDraft } from '../../builders/records';

const trip = { ...buildTripDraft(), id: 'trip-1', checkpointIds: [], createdAt: '', updatedAt: '' };

it.each(['arrived', 'offBus', 'missedStop', 'stayHere', 'wrongBus'] as const)(
  'does not treat the stop as ahead of the bus at %s',
  (instructionKind) => {
    expect(getDriverRequest(trip, instructionKind).text).not.toContain('when we get to');
  },
);

it("uses the stop's photo and not the destination's", () => {
  const photos = { alightStopPhotoFile: 'stop.jpg', destinationPhotoFile: 'library.jpg' };
  expect(getDriverRequest({ ...trip, ...photos }).stop?.photoFile).toBe('stop.jpg');
});

it('speaks the whole card, with numbers digit by digit', () => {
  const helper = { ...buildHelperDraft(), id: 'helper-1' };
  expect(describeDriverCard(getDriverRequest(trip), 'Speak slowly', helper)).toBe(
    'Please tell me when we get to Birch St. Stop 1 0 0 2. Speak slowly. My helper is Maria. The phone number is (3 6 0) 5 5 5-0 1 4 2.',
  );
});
