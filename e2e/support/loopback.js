// Hears what a child process really plays: a private PulseAudio server whose
// only output is a null sink, recorded with parec. Needs pulseaudio and parec.
import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const RATE = 48000;
const PER_MS = RATE / 1000;
const THRESHOLD = 0.003; // about -50 dBFS
const SETTLE_MS = 100; // later chunks consulted to cancel delivery jitter

/** Epoch milliseconds; a page gets the same clock from the same expression. */
export const now = () => performance.timeOrigin + performance.now();

/** Times are now() values; amplitudes are 0..1, of both channels averaged. */
export async function startLoopback() {
  const dir = mkdtempSync(join(tmpdir(), 'loopback-'));
  const socket = join(dir, 'native'),
    config = join(dir, 'daemon.conf');
  const env = {
    PULSE_SERVER: `unix:${socket}`,
    PULSE_COOKIE: join(dir, 'cookie'),
  };
  const own = {
    PATH: process.env.PATH,
    ...env,
    HOME: dir,
    XDG_RUNTIME_DIR: dir,
    PULSE_RUNTIME_PATH: dir,
    PULSE_CONFIG: config,
  };
  const children = [];
  const closed = [];
  const chunks = []; // first frame and arrival time of each
  let failure;
  let pcm = new Float32Array(RATE * 60),
    frames = 0,
    rest = Buffer.alloc(0);

  /** setpriv has the kernel end the child if this process is killed. */
  function run(command, args) {
    const child = spawn('setpriv', ['--pdeathsig', 'TERM', command, ...args], {
      env: own,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let log = '';
    child.stderr.on('data', (text) => {
      log += text;
    });
    child.on('error', (error) => {
      failure ??= error;
    });
    closed.push(
      new Promise((done) =>
        child.on('close', () => {
          failure ??= new Error(`${command} ended: ${log}`);
          done();
        }),
      ),
    );
    children.push(child);
    return child;
  }
  const kill = () => {
    for (const child of children) child.kill();
  };
  const remove = () =>
    rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
  const abandon = () => {
    kill();
    remove();
  };
  process.once('exit', abandon);
  async function stop() {
    process.off('exit', abandon);
    kill();
    await Promise.all(closed);
    remove();
  }
  async function until(ready, what, timeoutMs = 10000) {
    for (const deadline = now() + timeoutMs; !ready(); await sleep(5)) {
      if (failure) throw failure;
      if (now() > deadline)
        throw new Error(`No ${what} within ${Math.round(timeoutMs)} ms`);
    }
  }
  function record(data) {
    chunks.push({ frame: frames, at: now() });
    const bytes = Buffer.concat([rest, data]),
      count = bytes.length >> 3;
    if (frames + count > pcm.length) {
      const old = pcm;
      pcm = new Float32Array(old.length * 2);
      pcm.set(old);
    }
    for (let i = 0; i < count; i++)
      pcm[frames++] =
        (bytes.readFloatLE(i * 8) + bytes.readFloatLE(i * 8 + 4)) / 2;
    rest = bytes.subarray(count * 8);
  }
  /** When frame 0 would have played, judged near t: chunks come late, never early, so the promptest is right. */
  async function originNear(t) {
    await until(
      () => chunks[chunks.length - 1].at >= t + SETTLE_MS,
      'recording',
      Math.max(0, t - now()) + 10000,
    );
    let origin = Infinity;
    for (
      let i = chunks.length - 1;
      i >= 0 && chunks[i].at >= t - SETTLE_MS;
      i--
    ) {
      if (chunks[i].at <= t + 10 * SETTLE_MS || origin === Infinity)
        origin = Math.min(origin, chunks[i].at - chunks[i].frame / PER_MS);
    }
    return origin;
  }
  const frameAt = async (t) =>
    Math.max(0, Math.round((t - (await originNear(t))) * PER_MS));
  /** Time of the first run of `length` frames that all pass `test`. */
  async function firstRun(t, test, length, what, timeoutMs) {
    const first = await frameAt(t);
    let start = first,
      next = first;
    await until(
      () => {
        for (; next < frames && next - start < length; next++)
          if (!test(Math.abs(pcm[next]))) start = next + 1;
        return next - start >= length;
      },
      what,
      timeoutMs,
    );
    return t + (start - first) / PER_MS;
  }
  /** Waits until toT is recorded. */
  async function samples(fromT, toT) {
    const from = await frameAt(fromT),
      to = from + Math.round((toT - fromT) * PER_MS);
    await until(
      () => frames >= to,
      'recording',
      Math.max(0, toT - now()) + 10000,
    );
    return pcm.slice(from, to);
  }
  /** Goertzel under a Hann window: tones 3000 / (toT - fromT) Hz apart are distinct. */
  async function level(freqHz, fromT, toT) {
    const x = await samples(fromT, toT),
      k = 2 * Math.cos((2 * Math.PI * freqHz) / RATE);
    let a = 0,
      b = 0;
    for (let i = 0; i < x.length; i++)
      [a, b] = [x[i] * Math.sin((Math.PI * i) / x.length) ** 2 + k * a - b, a];
    return (4 * Math.sqrt(Math.max(0, a * a + b * b - k * a * b))) / x.length;
  }

  try {
    writeFileSync(config, `default-sample-rate = ${RATE}\n`); // Chromium follows this, not the sink
    run('pulseaudio', [
      '-n',
      '--daemonize=no',
      '--exit-idle-time=-1',
      '--use-pid-file=no',
      '--realtime=no',
      '--high-priority=no',
      '-L',
      `module-null-sink sink_name=loopback format=float32le rate=${RATE} channels=2 norewinds=1`,
      '-L',
      `module-native-protocol-unix socket="${socket}" auth-cookie="${env.PULSE_COOKIE}"`,
    ]);
    await until(() => existsSync(socket), 'PulseAudio socket');
    run('parec', [
      '--device=loopback.monitor',
      '--format=float32le',
      `--rate=${RATE}`,
      '--channels=2',
      '--latency-msec=2',
    ]).stdout.on('data', record);
    await until(() => frames > 300 * PER_MS, 'recording');
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    env,
    now,
    samples,
    level,
    stop,
    onsetAfter: (t, { threshold = THRESHOLD, timeoutMs = 5000 } = {}) =>
      firstRun(t, (x) => x > threshold, 1, 'sound', timeoutMs),
    silenceAfter: (
      t,
      { threshold = THRESHOLD, timeoutMs = 5000, holdMs = 150 } = {},
    ) =>
      firstRun(t, (x) => x <= threshold, holdMs * PER_MS, 'silence', timeoutMs),
    peak: async (fromT, toT) =>
      (await samples(fromT, toT)).reduce(
        (max, x) => Math.max(max, Math.abs(x)),
        0,
      ),
  };
}
