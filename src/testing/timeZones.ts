import {runInThisContext} from 'node:vm';

/** Minutes behind UTC in January. */
const WINTER_OFFSETS = {
  'Asia/Seoul': -540,
  'America/Los_Angeles': 480,
  'America/New_York': 300,
};

type Zone = keyof typeof WINTER_OFFSETS;

// A test gets a copy of `process`; only the real one tells V8 of a new zone.
const {env}: NodeJS.Process = runInThisContext('process');
const machineZone = env.TZ;

/** Call `restoreZone` after each test that does this. */
export function travelTo(zone: Zone): void {
  env.TZ = zone;
  expect(new Date(2026, 0, 15).getTimezoneOffset()).toBe(WINTER_OFFSETS[zone]);
}

export function restoreZone(): void {
  if (machineZone === undefined) {
    delete env.TZ;
  } else {
    env.TZ = machineZone;
  }
}

/** Runs the tests under Seoul, Los Angeles and New York time. */
export function inEveryZone(defineTests: () => void): void {
  describe.each(Object.keys(WINTER_OFFSETS) as Zone[])('in %s', zone => {
    beforeEach(() => travelTo(zone));
    afterEach(restoreZone);
    defineTests();
  });
}

/** `2026-03-10 09:00` on the clock of the present zone. */
export function localTime(dayAndTime: string): number {
  return new Date(dayAndTime.replace(' ', 'T')).getTime();
}
