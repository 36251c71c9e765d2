import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

it('has a new zone on coming to the foreground, and within a minute otherwise', () => {
  travelTo('America/Los_Angeles');
  expect(clock.timeZone()).toBe('America/Los_Angeles');

  travelTo('Asia/Tokyo');
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(clock.timeZone()).toBe('Asia/Tokyo');

  travelTo('Asia/Seoul');
  jest.advanceTimersByTime(59_000);
  expect(clock.timeZone()).toBe('Asia/Seoul');
});

it.each([
  [true, 24],
  [false, 12],
])(
  "reads the phone's 24-hour switch, set to %s, on coming to the foreground",
  (uses24hourClock, hourCycle) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(clock.hourCycle()).toBe(hourCycle);
  },
);
