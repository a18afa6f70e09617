import fc from 'fast-check';
import moment from 'moment';
import {sampleItem} from '../../testing/sampleItem';
import {inEveryZone, localTime} from '../../testing/timeZones';
import {addDays} from '../../utils/days';
import {planReminders} from './reminderPlan';

const DEFAULTS = {leadDays: 1, reminderHour: 9};

function timesFor(dates: (string | null)[], now: string, limit = 64): number[] {
  const items = dates.map(date => sampleItem({date}));
  return planReminders(items, DEFAULTS, localTime(now), limit).map(
    ({fireAt}) => fireAt,
  );
}

inEveryZone(() => {
  test('a reminder is at the local hour, across a clock change too', () => {
    expect(timesFor(['2026-03-08', '2026-03-09'], '2026-03-06 12:00')).toEqual([
      localTime('2026-03-07 09:00'),
      localTime('2026-03-08 09:00'),
    ]);
  });

  test('there is none once its time has come, or with no date', () => {
    expect(timesFor(['2026-03-11'], '2026-03-10 08:59')).toHaveLength(1);
    expect(
      timesFor(['2026-03-11', '2026-03-09', null], '2026-03-10 09:00'),
    ).toEqual([]);
  });

  test('the window ends 60 days from now, to the minute', () => {
    expect(timesFor(['2026-05-10'], '2026-03-10 08:59')).toEqual([]);
    expect(timesFor(['2026-05-10'], '2026-03-10 09:00')).toEqual([
      localTime('2026-05-09 09:00'),
    ]);
  });

  test('the earliest are kept under the limit', () => {
    const dates = ['2026-04-01', '2026-03-12', '2026-03-01', '2026-03-20'];
    expect(timesFor(dates, '2026-03-10 12:00', 2)).toEqual([
      localTime('2026-03-11 09:00'),
      localTime('2026-03-19 09:00'),
    ]);
  });

  test('sifting by day agrees with working out every time', () => {
    const items = Array.from({length: 150}, (_, index) =>
      sampleItem({date: addDays('2025-12-30', index)}),
    );
    const timings = fc.record({
      leadDays: fc.nat(7),
      reminderHour: fc.nat(23),
    });
    fc.assert(
      fc.property(timings, fc.nat(75 * 48), (timing, halfHours) => {
        const now = localTime('2026-01-01 00:00') + halfHours * 1_800_000;
        const end = moment(now).add(60, 'days').valueOf();
        const expected = items
          .map((_, index) =>
            new Date(
              2025,
              11,
              30 + index - timing.leadDays,
              timing.reminderHour,
            ).getTime(),
          )
          .filter(time => time > now && time <= end);
        const plan = planReminders(items, timing, now, Infinity);
        expect(plan.map(({fireAt}) => fireAt)).toEqual(expected);
      }),
      {seed: 60, numRuns: 200},
    );
  });
});
