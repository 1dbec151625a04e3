import { describeStopDirection, getBoardingOptions } from '../../../src/controllers/Transit/boardingOptions';
import { buildTripSchedule } from '../../builders/feeds';

describe('getBoardingOptions', () => {
  it.each([
    ['merges a short turn into the full pattern', [{ stops: 'BC' }, { stops: 'ABCD' }], ['BCD']],
    ['keeps branches apart', [{ stops: 'BCD' }, { stops: 'BCE' }], ['BCD', 'BCE']],
    ['keeps signs apart', [{ stops: 'BCD' }, { stops: 'BC', headsign: '1 Cedar' }], ['BCD', 'BC']],
    ['keeps routes apart', [{ stops: 'BC', routeId: 'r2' }, { stops: 'BCD' }], ['BCD', 'BC']],
    ['keeps both visits of a loop', [{ stops: 'ABCBD' }], ['BCBD', 'BD']],
    [
      'keeps the short way when a pattern starts in mid-loop',
      [{ stops: 'ABCBD' }, { stops: 'BD' }],
      ['BCBD', 'BD'],
    ],
    [
      'keeps the only pattern that drops off at a stop',
      [{ stops: 'BCDE', noDropOff: 'C' }, { stops: 'BC' }],
      ['BCDE', 'BC'],
    ],
    ['omits a bus that ends at the stop', [{ stops: 'AB' }], []],
    ['omits a bus that does not pick up', [{ stops: 'ABC', noPickup: 'B' }], []],
  ])('%s', async (_name, tripSpecs, expectedRides) => {
    const options = getBoardingOptions(await buildTripSchedule(...tripSpecs), 'B');
    const rides = options.map(({ pattern, boardIndex }) =>
      pattern.stops
        .slice(boardIndex)
        .map(({ stop }) => stop.id)
        .join(''),
    );
    expect(rides).toEqual(expectedRides);
  });
});

describe('describeStopDirection', () => {
  it.each([
    ['toward Downtown', ['1 Downtown']],
    ['toward Fairhaven', ['1 Fairhaven via WWU', '1A Fairhaven']],
    ['toward Harbor, Mall', ['1 Mall', '1 Harbor', '1 Harbor']],
    ['toward Mall, Harbor, Airport and more', ['Mall', 'Harbor', 'Airport', 'College']],
    ['toward Main St at Birch Ave', ['1']],
  ])('is "%s" for the signs %j', async (expectedText, headsigns) => {
    const schedule = await buildTripSchedule(...headsigns.map((headsign) => ({ stops: 'AB', headsign })));
    expect(describeStopDirection(schedule, 'A')).toBe(expectedText);
  });

  it('is "drop-off only" where no bus picks up', async () => {
    expect(describeStopDirection(await buildTripSchedule({ stops: 'AB' }), 'B')).toBe('drop-off only');
  });
});
