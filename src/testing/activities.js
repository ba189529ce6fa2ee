import { addDays, parse } from 'date-fns';

import { buildRecord } from './records';

/** Returns the instant of the local `time` (HH:mm), `dayOffset` days from today. */
export function getInstant(dayOffset, time = '10:00') {
  return parse(time, 'HH:mm', addDays(new Date(), dayOffset)).toISOString();
}

/** Returns an open meeting at 10:00 today, with `fields` changed. */
export function buildActivity(fields) {
  return buildRecord('activities', {
    type: 'meeting',
    subject: 'Contract review',
    startAt: getInstant(0),
    durationMin: 60,
    ...fields,
  });
}

/** Sets the date to `localTime`, from where it runs on, and leaves every timer real. */
export function setCurrentTime(localTime) {
  jest.useFakeTimers({
    now: new Date(localTime),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
