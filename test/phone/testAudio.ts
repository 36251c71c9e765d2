// A phone's speaker and media folder in memory. Time passes only when a test says so.
export function createTestAudio() {
  const tracks = [];
  /** Each start of a track: `{ source, from, at }`. */
  const plays = [];
  const faults = { inCall: false };
  let now = 0;

  function open(source, loops) {
    let onStatus;
    const duration = loops ? 96 : source === 'bell' ? 9 : 1000;
    const track = {
      source,
      loops,
      playing: false,
      position: 0,
      volume: 1,
      released: false,
      listen: (listener) => void (onStatus = listener),
      report: (more) =>
        onStatus({
          at: now,
          playing: track.playing,
          position: track.position,
          duration,
          finished: false,
          failed: false,
          ...more,
        }),
      move(seconds) {
        track.position += seconds;
        if (loops) track.position %= duration;
        else if (track.position >= duration) track.playing = false;
      },
      play() {
        if (faults.inCall) throw new Error('The session could not be activated');
        track.playing = true;
        plays.push({ source: track.source, from: track.position, at: now });
        announce();
      },
      pause() {
        if (track.released) throw new Error('The track has been released');
        if (track.playing) announce();
        track.playing = false;
      },
      seek: async (seconds) => void (track.position = seconds),
      setVolume: (volume) => void (track.volume = volume),
      replace: (next) => void Object.assign(track, { source: next, position: 0 }),
      release: () => void Object.assign(track, { released: true, playing: false }),
    };
    const announce = () => queueMicrotask(() => track.released || track.report());
    tracks.push(track);
    return track;
  }

  return {
    tracks,
    plays,
    faults,
    prepare: async () => undefined,
    open: (source) => open(source, false),
    openLoop: (source) => open(source, true),
    loop: () => tracks.findLast(({ loops }) => loops),
    unreleased: () => tracks.filter(({ released }) => !released),
    sounding: () => tracks.filter(({ playing }) => playing).map(({ source }) => source),

    async pass(seconds, every = 0.25) {
      await Promise.resolve();
      for (const end = now + seconds; now < end; await Promise.resolve()) {
        now += every;
        const playing = tracks.filter((track) => track.playing);
        playing.forEach((track) => track.move(every));
        const finished = playing.filter((track) => !track.playing);
        playing.forEach((track) => track.released || track.report({ finished: finished.includes(track) }));
      }
    },
  };
}

/** A file's source is its id, whatever its version. */
export function createTestMediaCache() {
  const files = new Set<string>();
  const downloads = [];
  return {
    files,
    downloads,
    bundled: async (sound) => sound,
    names: async () => [...files],
    source: async (name) => name.split('.')[0],
    remove: async (name) => void files.delete(name),
    async download(name, { url }, { onProgress }) {
      downloads.push(url);
      onProgress(0.5);
      files.add(name);
    },
  };
}
