import { createStore, type Readable, type Release } from '../../store';
import { SAMPLE_RATE, synthesise, type SoundName } from '../sounds';

/** Plays through Web Audio, which says when the browser is holding it back. */
export interface Speaker {
  blocked: Readable<boolean>;
  /** A loop asked for while sound is blocked starts with the first click. */
  play(name: SoundName, options?: { loop: boolean }): Release;
  /** Works only during a click or a key press. */
  unblock(): void;
}

const START_UP = 1_000;

// An AudioContext made too early only logs a warning; an element stays paused.
function mayAutoplay(): boolean {
  const probe = new Audio();
  probe.play().catch(() => {});
  const allowed = !probe.paused;
  probe.pause();
  return allowed;
}

const buffers: Partial<Record<SoundName, AudioBuffer>> = {};

function bufferOf(name: SoundName): AudioBuffer {
  if (buffers[name]) return buffers[name];
  const samples = synthesise(name);
  const { length } = samples;
  const buffer = new AudioBuffer({ length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(samples, 0);
  return (buffers[name] = buffer);
}

export function createSpeaker(): Speaker {
  const blocked = createStore(!mayAutoplay());
  const waiting = new Set<(audio: AudioContext) => void>();
  let context: AudioContext | undefined;

  function update(): void {
    blocked.set(context?.state !== 'running');
  }

  function unblock(): void {
    const audio = (context ??= new AudioContext());
    audio.onstatechange = update;
    audio.resume().then(update, update);
    // A refused resume never settles.
    if (audio.state !== 'running') setTimeout(update, START_UP);
    waiting.forEach(start => start(audio));
    waiting.clear();
  }

  // Made now, so that the first alarm does not wait for it.
  bufferOf('alarm');
  if (!blocked.get()) unblock();
  for (const gesture of ['click', 'keydown']) {
    window.addEventListener(gesture, unblock, { capture: true });
  }

  return {
    blocked,
    unblock,
    play(name, { loop } = { loop: false }) {
      let source: AudioBufferSourceNode | undefined;
      function start(audio: AudioContext): void {
        const buffer = bufferOf(name);
        source = new AudioBufferSourceNode(audio, { buffer, loop });
        source.connect(audio.destination);
        source.start();
      }
      if (loop || !blocked.get()) waiting.add(start);
      if (context) unblock();
      return () => {
        waiting.delete(start);
        source?.stop();
      };
    },
  };
}

/** Browsers refuse, with a console error, until the page has been touched. */
export function vibrate(pattern: number[]): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}
