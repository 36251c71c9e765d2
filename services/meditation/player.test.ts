import { currentStreak } from '@middlewater/core/streak';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { findMeditation, meditations } from '@/content/meditations';
import { createLibrary } from '@/services/media/library';
import { offlinePhone } from '@/test/phone/offlinePhone';
import { createTestAudio, createTestMediaCache } from '@/test/phone/testAudio';

import { choicesFor } from './choices';
import { saveInterrupted } from './log';
import { createPlayer } from './player';

async function setUp(id = 'daily-reset') {
  const phone = await offlinePhone();
  const [audio, mediaCache, session] = [createTestAudio(), createTestMediaCache(), findMeditation(id)];
  const services = { ...phone.services, audio, mediaCache };
  const network = { isUp: true };
  const authorise = async (url) => (network.isUp ? { url, headers: {} } : phone.session.authorise(url));
  const player = createPlayer(services, createLibrary(services, { authorise }), session);
  const sitting = () => player.state.getState().sitting;
  return {
    phone,
    audio,
    mediaCache,
    network,
    player,
    sitting,
    start: (choices, how = 'start') => player[how]({ ...choicesFor(session), ...choices }, phone.store),
    progress: () => sitting().state.getState(),
    async logs() {
      await vi.waitFor(() => expect(phone.store.local.names().join()).not.toContain('sitting/'), {
        timeout: 10_000,
        interval: 1,
      });
      return phone.store.list('meditation-logs').map(({ data }) => data);
    },
  };
}

describe('a sitting', () => {
  it('Scenario 18: on status events alone, the bell rings once at 20:00 and 1,200 s are logged', async () => {
    const { audio, start, logs } = await setUp();
    await start({ minutes: 20, soundscape: 'rain' });
    await audio.pass(1199);
    expect(audio.sounding()).toEqual(['rain']);
    expect(audio.loop().volume).toBeLessThan(0.05);
    await audio.pass(2);
    expect(audio.sounding()).toEqual(['rain', 'bell']);
    expect(audio.loop().volume).toBe(0);
    await audio.pass(10);
    expect(audio.plays.filter(({ source }) => source === 'bell')).toMatchObject([{ at: 1200 }]);
    expect(audio.unreleased()).toEqual([]);
    expect(await logs()).toMatchObject([
      {
        sessionId: 'daily-reset',
        soundscapeId: 'rain',
        plannedMinutes: 20,
        listenedSeconds: 1200,
        date: '2027-01-15',
      },
    ]);
  });

  it.each(meditations.map(({ id }) => id))('says each cue of 90 minutes of %s once, on time', async (id) => {
    const { audio, start, sitting, logs } = await setUp(id);
    await start({ minutes: 90 });
    await audio.pass(5400);
    const { cues } = sitting().timeline;
    const said = audio.plays.filter(({ source }) => source === id);
    expect(said.map(({ from }) => from)).toEqual(cues.map((cue) => cue.start));
    expect(Math.max(...said.map(({ at }, place) => Math.abs(at - cues[place].at)))).toBeLessThanOrEqual(0.25);
    expect(await logs()).toMatchObject([{ listenedSeconds: 5400 }]);
  });

  it('sounds within the tap once warmed up, and leaves no unused track open', async () => {
    const { audio, mediaCache, player, start } = await setUp('crisis-resilience');
    mediaCache.files.add('ocean.m4a');
    player.warmUp(null)();
    const leaveSetup = player.warmUp('ocean');
    await vi.waitFor(() => expect(audio.tracks).toHaveLength(6), 10_000);
    void start();
    leaveSetup();
    expect(audio.sounding()).toEqual(['ocean']);
    player.stop();
    expect(audio.unreleased()).toEqual([]);
  });

  it('stops the voice in the silence after its cue', async () => {
    const { audio, start, sitting } = await setUp();
    await start();
    const [first, second] = sitting().timeline.cues;
    await audio.pass(second.at - 0.5);
    const overrun = audio.tracks.at(-1).position - first.start - first.seconds;
    expect(overrun).toBeGreaterThan(0);
    expect(overrun).toBeLessThan(1);
  });

  it('counts playing time alone, whatever pauses it', async () => {
    const { audio, start, sitting, progress } = await setUp();
    const pauses = [
      () => sitting().pause(),
      () => audio.loop().pause(),
      () => (audio.loop().playing = false),
    ];
    const stretch = fc.tuple(fc.nat(40), fc.constantFrom(...pauses), fc.integer({ min: 2, max: 90 }));
    await fc.assert(
      fc.asyncProperty(fc.array(stretch, { maxLength: 5 }), async (stretches) => {
        await start();
        for (const [played, pause, paused] of stretches) {
          await audio.pass(played);
          pause();
          await audio.pass(paused);
          audio.loop().play();
        }
        await audio.pass(0);
        expect(progress().elapsed).toBe(stretches.reduce((total, [played]) => total + played, 0));
      }),
      { numRuns: 25 },
    );
  });

  it('pauses for a call, cannot start during it, and takes up the cue where it stopped', async () => {
    const { audio, start, sitting, progress } = await setUp();
    await start();
    await audio.pass(4.5);
    expect(audio.sounding()).toEqual(['ocean', 'daily-reset']);
    audio.faults.inCall = true;
    audio.loop().pause();
    await audio.pass(300);
    sitting().play();
    expect(progress()).toEqual({ phase: 'refused', elapsed: 4.5 });
    expect(audio.sounding()).toEqual([]);
    audio.faults.inCall = false;
    audio.loop().play();
    await audio.pass(0.25);
    expect(audio.plays.at(-1)).toMatchObject({ from: sitting().timeline.cues[0].start + 1.5 });
  });

  it('stays paused under Crisis, even when the phone resumes it', async () => {
    const { audio, player, start, sitting, progress } = await setUp();
    await start();
    await audio.pass(4);
    const letGo = player.hold();
    audio.loop().play();
    await audio.pass(60);
    expect(audio.sounding()).toEqual([]);
    letGo();
    sitting().play();
    await audio.pass(1);
    expect(progress()).toEqual({ phase: 'playing', elapsed: 5 });
  });

  it('keeps its place when the soundscape changes, or turns out to be damaged', async () => {
    const { audio, mediaCache, player, start, progress } = await setUp();
    await start();
    await audio.pass(30);
    await player.changeSoundscape('fire');
    await audio.pass(30);
    expect(audio.loop().source).toBe('fire');
    audio.loop().report({ failed: true });
    await vi.waitFor(() => expect(audio.loop().source).toBe('room-tone'), 10_000);
    await audio.pass(30);
    expect(progress()).toEqual({ phase: 'playing', elapsed: 90 });
    expect(mediaCache.files).not.toContain('fire.m4a');
  });
});

describe('the log', () => {
  it.each([
    [0.5, 0, 0],
    [59.75, 1, 0],
    [60, 1, 1],
  ])('after %s seconds has %s entries and a streak of %s', async (seconds, entries, streak) => {
    const { phone, audio, player, start, logs } = await setUp();
    await start();
    await audio.pass(seconds);
    player.stop();
    expect(await logs()).toHaveLength(entries);
    expect(currentStreak(phone.store.summary().activeRuns, '2027-01-15')).toBe(streak);
  });

  it('keeps its seconds through a kill, and through a launch with a full disk', async () => {
    const { phone, audio, start, logs } = await setUp();
    await start();
    await audio.pass(127);
    await phone.store.local.flush();
    for (const diskFull of [true, false, false]) {
      await phone.launch();
      phone.faults.diskFull = diskFull;
      await saveInterrupted(phone.store);
      phone.faults.diskFull = false;
    }
    expect(await logs()).toMatchObject([{ listenedSeconds: 125 }]);
  });
});

describe('downloads', () => {
  it('happen once, with progress, and replace a voice made for another cue table', async () => {
    const { audio, mediaCache, network, player, start } = await setUp();
    mediaCache.files.add('daily-reset.000000000000.m4a');
    const shown = new Set();
    player.state.subscribe(({ downloaded }) => shown.add(downloaded));
    await start();
    network.isUp = false;
    await start();
    expect([...shown]).toEqual([null, 0, 0.25, 0.5, 0.75]);
    expect(mediaCache.downloads).toEqual(['/media/daily-reset', '/media/ocean']);
    expect([...mediaCache.files]).toEqual([expect.stringMatching(/^daily-reset\.\w{12}\.m4a$/), 'ocean.m4a']);
    expect(audio.plays).toHaveLength(2);
    expect(audio.sounding()).toEqual(['ocean']);
  });

  it('need a connection, though a sitting with captions does not', async () => {
    const { audio, network, player, start } = await setUp();
    network.isUp = false;
    await start();
    expect(player.state.getState()).toMatchObject({ sitting: null, problem: 'Download needs a connection.' });
    await start({}, 'startWithoutDownload');
    expect(player.state.getState()).toMatchObject({ hasVoice: false, soundscape: null, problem: null });
    expect(audio.sounding()).toEqual(['room-tone']);
  });

  it('start no sound once the screen has been left', async () => {
    const { audio, player, start } = await setUp();
    const starting = start();
    player.stop();
    await starting;
    expect(audio.plays).toEqual([]);
    expect(audio.unreleased()).toEqual([]);
  });
});
