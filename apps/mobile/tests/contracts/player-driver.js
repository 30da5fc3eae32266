/**
 * Runs beside the audio device, in Jest or in a page, and speaks only in plain
 * values. Wants stored files `long` (a steady tone of at least 20 s), `short`
 * (the same tone for 0.5 s) and `corrupt`, and no file at `missing`.
 */
export function createPlayerDriver({ output, probeAudio }, sources) {
  const players = [];
  const events = [];
  const outcome = (promise) =>
    promise.then(
      (value) => ({ value }),
      (error) => ({ error: error.message }),
    );

  const commands = {
    open: () => output.open(() => events.push('interrupted')),
    close() {
      for (const player of players.splice(0)) player?.dispose();
      events.length = 0;
      output.close();
    },
    load: (name, { loop = false, ahead }) =>
      outcome(
        output
          .load({ source: sources[name], loop }, { ahead })
          .then((player) => players.push(player) - 1),
      ),
    probe: (name) => outcome(probeAudio(sources[name].path)),
    start: (id, gain) =>
      players[id].start(gain, {
        onEnded: () => events.push('ended'),
        onFailed: () => events.push('failed'),
      }),
    rampTo: (id, gain, ms) => players[id].rampTo(gain, ms),
    mute: (id) => players[id].mute(),
    pause: (id) => players[id].pause(),
    dispose(id) {
      players[id].dispose();
      players[id] = undefined;
    },
    events: () => [...events],
  };
  return (command, ...args) => commands[command](...args);
}
