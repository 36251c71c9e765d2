import { EventEmitter, requireOptionalNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';

import { audio } from './audio';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));

it('pauses every open track when the headphones go, and leaves a released one alone', () => {
  const headphones = new EventEmitter();
  requireOptionalNativeModule.mockImplementation((name) => (name === 'Headphones' ? headphones : null));
  audio.openLoop(1).play();
  audio.open(2).play();
  audio.open(3).release();
  const players = createAudioPlayer.mock.results.map(({ value }) => value);
  for (const { pause } of players) pause.mockClear();

  headphones.emit('unplugged');
  expect(players.map(({ pause }) => pause.mock.calls.length)).toEqual([1, 1, 0]);
});
