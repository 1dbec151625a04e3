import { execFileSync } from 'node:child_process';

import {
  formatClockTime,
  formatDayName,
  formatDepartureTime,
  formatDistance,
  formatScheduleDate,
  getWalkMinutes,
  splitHeadsign,
} from '../../../src/controllers/Transit/formatTransit';
import { buildSchedule, getMondayMs, zipFeed } from '../../builders/feeds';

let schedule;
beforeAll(async () => {
  schedule = await buildSchedule();
});

it.each([
  ['75', '75A Blaine', '75A', 'Blaine'],
  ['14', '14 Fairhaven via WWU', '14', 'Fairhaven via WWU'],
  ['033', '33 - Campus', '33', 'Campus'],
  ['7', 'Downtown', '7', 'Downtown'],
  ['1', '12th Street', '1', '12th Street'],
  ['1', '1st Avenue', '1', '1st Avenue'],
  ['A', 'At Harbor', 'A', 'At Harbor'],
])('splits the sign of route %s, "%s"', (routeShortName, headsign, number, destination) => {
  expect(splitHeadsign(routeShortName, headsign)).toEqual({ number, destination });
});

it.each([
  ['2026-06-01T00:05-07:00', '12:05 AM'],
  ['2026-06-01T12:00-07:00', '12:00 PM'],
  ['2026-03-08T09:59Z', '1:59 AM'],
  ['2026-03-08T10:00Z', '3:00 AM'],
  ['2026-11-01T08:59Z', '1:59 AM'],
  ['2026-11-01T09:00Z', '1:00 AM'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatClockTime(schedule, Date.parse(time))).toBe(expectedText);
});

it("shows the agency's time on a phone whose own time zone skips that hour", () => {
  // Jest cannot change its own time zone. Berlin skips 02:00 to 03:00 on 2026-03-29.
  const script = `
    const { createSchedule } = require('./src/controllers/Transit/createSchedule.ts');
    const { formatClockTime } = require('./src/controllers/Transit/formatTransit.ts');
    require('./scripts/feed/compileFeed.ts').compileFeed(require('fs').readFileSync(0)).then((asset) => {
      console.log(formatClockTime(createSchedule(asset), Date.parse('2026-03-29T02:30-07:00')));
    });`;
  const output = execFileSync(process.execPath, ['--import', 'tsx', '-e', script], {
    input: zipFeed(),
    env: { ...process.env, TZ: 'Europe/Berlin' },
  });
  expect(String(output).trim()).toBe('2:30 AM');
});

it.each([
  ['2026-06-01T23:59-07:00', null],
  ['2026-06-02T00:00-07:00', 'Tomorrow'],
  ['2026-06-03T08:00-07:00', 'Wednesday'],
  ['2026-06-08T07:00-07:00', 'Next Monday'],
])('on a Monday, names the day of %s as %s', (time, expectedName) => {
  expect(formatDayName(schedule, Date.parse(time), getMondayMs('08:00'))).toBe(expectedName);
});

it.each([
  ['2026-06-01T07:58:00', 'Now'],
  ['2026-06-01T08:00:59', 'Now'],
  ['2026-06-01T08:04:50', '4 min'],
  ['2026-06-01T08:59:59', '59 min'],
  ['2026-06-01T09:00:00', '9:00 AM'],
  ['2026-06-02T06:40:00', 'Tomorrow 6:40 AM'],
])('at 08:00, formats a departure at %s as %s', (time, expectedText) => {
  expect(formatDepartureTime(schedule, Date.parse(`${time}-07:00`), getMondayMs('08:00'))).toBe(expectedText);
});

it.each([
  [0, 'feet', '10 feet'],
  [76, 'feet', '250 feet'],
  [304, 'feet', '0.2 miles'],
  [1609, 'feet', '1 mile'],
  [20_000, 'feet', '12 miles'],
  [76, 'meters', '80 meters'],
  [997, 'meters', '1 kilometer'],
  [1540, 'meters', '1.5 kilometers'],
])('formats %d m in %s as %s', (distanceM, unit, expectedText) => {
  expect(formatDistance(distanceM, unit)).toBe(expectedText);
});

it.each([
  [0, 1],
  [61, 2],
  [500, 9],
])('rounds a walk of %d m up to %d min', (distanceM, minutes) => {
  expect(getWalkMinutes(distanceM)).toBe(minutes);
});

it('formats a schedule date in words', () => {
  expect(formatScheduleDate('2027-02-06')).toBe('February 6, 2027');
});
