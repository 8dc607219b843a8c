import {
  findDepartureError,
  listDepartureDates,
  resolveDepartureTime,
} from '../../src/services/attendance/departureRules';

/** `dayAndTime` is such as `11T14:00`, in January 2027 in Sydney. The 11th is a Monday. */
function parseSiteTime(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}+11:00`);
}

function buildBounds(arrival, now) {
  return {
    arrivedAt: parseSiteTime(arrival),
    now: parseSiteTime(now),
    timeZone: 'Australia/Sydney',
  };
}

it.each([
  ['11T13:59', 'departure_before_arrival'],
  ['11T14:00', null],
  ['13T14:00', null],
  ['13T14:01', 'departure_too_late'],
  ['14T09:01', 'time_in_future'],
])('gives a departure at %s the error %s', (departure, expected) => {
  const bounds = buildBounds('11T14:00:40', '14T09:00');

  expect(findDepartureError(parseSiteTime(departure), bounds)).toBe(expected);
});

it('puts 17:15, picked on Tuesday at 06:30, on Monday', () => {
  const bounds = buildBounds('11T14:00', '12T06:30');

  expect(resolveDepartureTime('17:15', '2027-01-12', bounds)).toBe(
    parseSiteTime('11T17:15'),
  );
});

it('puts the end of a night shift on the day after its arrival', () => {
  const bounds = buildBounds('11T22:00', '14T09:00');

  expect(resolveDepartureTime('06:00', '2027-01-11', bounds)).toBe(
    parseSiteTime('12T06:00'),
  );
});

it('leaves a time that is valid on no date where it was picked', () => {
  const bounds = buildBounds('11T07:02', '11T14:41');

  expect(resolveDepartureTime('06:30', '2027-01-11', bounds)).toBe(
    parseSiteTime('11T06:30'),
  );
});

it('offers only the dates within 48 hours of the arrival', () => {
  const bounds = buildBounds('11T07:00', '20T09:00');

  expect(listDepartureDates(bounds)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
  ]);
});
