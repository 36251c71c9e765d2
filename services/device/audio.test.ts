import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audio } from './audio';

const latestPlayer = () => createAudioPlayer.mock.results.at(-1).value;

it('loops in the background, under a title that tells an onlooker nothing', async () => {
  await audio.prepare();
  const track = audio.openLoop('file:///rain.m4a');
  expect(latestPlayer().setActiveForLockScreen).not.toHaveBeenCalled();
  track.play();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(latestPlayer().loop).toBe(true);
  expect(latestPlayer().setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Quiet time', artist: 'Middlewater' },
    { isLiveStream: true },
  );
});

it('seeks exactly', async () => {
  await audio.open(1).seek(12.5);
  expect(latestPlayer().seekTo).toHaveBeenCalledWith(12.5, 0, 0);
});

it('reports the player as it is now, says nothing while it loads, and nothing once released', () => {
  const heard = jest.fn();
  const track = audio.openLoop(1);
  track.listen(heard);
  const player = Object.assign(latestPlayer(), { currentTime: 7 });
  player.emit({ playing: false, isBuffering: true });
  player.emit({ playing: true, currentTime: 5, duration: 96 });
  track.release();
  player.emit({ playing: false });
  expect(heard.mock.calls).toMatchObject([[{ playing: false, position: 7, duration: 96, failed: false }]]);
  expect(player.release).toHaveBeenCalled();
});

it('tells a late listener that the file would not load', async () => {
  const track = audio.open(1);
  latestPlayer().emit({ error: 'Cannot Open' });
  await expect(new Promise(track.listen)).resolves.toMatchObject({ failed: true });
});

it('takes the lock screen back from a loop that played meanwhile', () => {
  const track = audio.openLoop(1);
  const player = latestPlayer();
  for (const each of [track, track, audio.openLoop(2), track]) each.play();
  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});
