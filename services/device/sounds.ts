interface Tone {
  /** In seconds. */
  at: number;
  length: number;
  /** In hertz. */
  pitch: number;
}

function run(at: number, step: number, pitches: number[]): Tone[] {
  return pitches.map((pitch, index) => ({
    at: at + index * step,
    length: step * 0.9,
    pitch,
  }));
}

// Small speakers and human ears are both at their best from 1 to 4 kHz.
const SCORES = {
  alarm: {
    seconds: 2,
    tones: [
      ...run(0, 0.14, [1047, 1397, 1760, 1047, 1397, 1760]),
      ...run(0.88, 0.24, [2093, 1480, 2093, 1480]),
    ],
  },
  nudge: { seconds: 0.9, tones: run(0, 0.2, [1760, 1319, 1760, 1319]) },
  beat: { seconds: 0.1, tones: run(0, 0.08, [1175]) },
};

export type SoundName = keyof typeof SCORES;

export const SAMPLE_RATE = 22_050;

/** Milliseconds on and off, in turn. */
export const VIBRATION = [700, 300, 700, 300];

const FADE = 0.005;

/** Samples between -1 and 1. The phones' sound files are made from these too. */
export function synthesise(name: SoundName): Float32Array<ArrayBuffer> {
  const { seconds, tones } = SCORES[name];
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (const { at, length, pitch } of tones) {
    const first = Math.round(at * SAMPLE_RATE);
    for (let index = 0; index < length * SAMPLE_RATE; index += 1) {
      const time = index / SAMPLE_RATE;
      const angle = 2 * Math.PI * pitch * time;
      const volume = Math.min(1, time / FADE, (length - time) / FADE);
      // The third harmonic flattens the wave: louder, with the same peak.
      const wave = 1.05 * (Math.sin(angle) + Math.sin(3 * angle) / 3);
      samples[first + index] = volume * wave;
    }
  }
  return samples;
}
