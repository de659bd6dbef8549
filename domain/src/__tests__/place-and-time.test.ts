import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addressPositionProblem,
  bookingsClash,
  chinaClock,
  chinaInstant,
  convertPosition,
  formatYuan,
  haversineKm,
  isImplausibleTime,
  latestMonths,
  metresBetween,
  monthBounds,
} from '..';

// From test/fixtures/china-cities.json in hujiulong/gcoord (MIT).
const CITIES = [
  ['Beijing', [39.9028057, 116.4011517], [39.9042136, 116.4074002], [39.9105355, 116.4137852]],
  ['Shanghai', [31.2323443, 121.4691633], [31.2304194, 121.4737061], [31.2363541, 121.4802435]],
  ['Guangzhou', [23.131788, 113.2590543], [23.1291146, 113.2643859], [23.135343, 113.2708188]],
];
const at = ([lat, lng]) => ({ lat, lng });

describe('positions', () => {
  test.each(CITIES)('%s converts to within 5 m, both ways', (_city, wgs84, gcj02, bd09) => {
    expect(metresBetween(at(gcj02), at(wgs84))).toBeGreaterThan(300);
    expect(metresBetween(convertPosition(at(gcj02), 'gcj02', 'wgs84'), at(wgs84))).toBeLessThan(5);
    expect(metresBetween(convertPosition(at(bd09), 'bd09', 'wgs84'), at(wgs84))).toBeLessThan(5);
    expect(metresBetween(convertPosition(at(wgs84), 'wgs84', 'gcj02'), at(gcj02))).toBeLessThan(5);
  });

  test('Lyon to Paris matches the reference distance of mapado/haversine', () => {
    expect(haversineKm(at([45.7597, 4.8422]), at([48.8567, 2.3508]))).toBeCloseTo(392.21726, 5);
  });

  test.each([
    [[121.47, 31.23], /swapped/],
    [[0, 0], /missing/],
    [[48.85, 2.35], /outside China/],
  ])('%j is no address', (position, cause) => expect(addressPositionProblem(at(position))).toMatch(cause));
});

describe('China time', () => {
  test('late on Friday in UTC is Saturday morning', () => {
    expect(chinaClock('2027-01-08T23:30Z')).toMatchObject({ date: '2027-01-09', weekday: 6, minuteOfDay: 450 });
  });

  test('the evening of 31 January in UTC belongs to February', () => {
    expect(chinaClock('2027-01-31T16:30Z').month).toBe('2027-02');
    expect(monthBounds('2027-02').from.toISOString()).toBe('2027-01-31T16:00:00.000Z');
    expect(latestMonths('2027-01-31T16:30Z', 3)).toEqual(['2026-12', '2027-01', '2027-02']);
  });

  test("agrees with the platform's Asia/Shanghai, and converts back", () => {
    const format = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Shanghai', dateStyle: 'short' });
    const minutes = fc.integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2100, 0) / 60_000 });
    const property = fc.property(minutes, (minute) => {
      const { date, minuteOfDay } = chinaClock(minute * 60_000);
      expect(date).toBe(format.format(minute * 60_000));
      expect(chinaInstant(date, minuteOfDay).getTime()).toBe(minute * 60_000);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test.each([
    ['2027-01-06T09:00Z', false],
    ['2027-01-07T10:00Z', true],
    ['2027-01-05T10:00Z', true],
  ])('a phone time of %s is implausible: %s', (time, implausible) => {
    expect(isImplausibleTime(time, '2027-01-06T08:00Z', '2027-01-06T10:00Z')).toBe(implausible);
  });
});

test.each([
  ['15:10', true],
  ['15:29', true],
  ['15:30', false],
  ['12:30', false],
  ['12:31', true],
])('against 14:00–15:00, an hour at %s clashes: %s', (time, clashes) => {
  const hourAt = (start) => ({ requestedAt: `2027-01-09T${start}+08:00`, durationMin: 60 });
  expect(bookingsClash(hourAt('14:00'), hourAt(time))).toBe(clashes);
  expect(bookingsClash(hourAt(time), hourAt('14:00'))).toBe(clashes);
});

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [15_000, '¥150.00'],
  [123_456_789, '¥1,234,567.89'],
])('%i cents is %s', (cents, shown) => expect(formatYuan(cents)).toBe(shown));
