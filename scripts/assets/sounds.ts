import { WaveFile } from 'wavefile';

type Note = { startS: number; frequencyHz: number; durationS: number };

type Sound = {
  /** Pairs of a multiple of the note's frequency and its relative amplitude. */
  partials: [number, number][];
  attackS: number;
  /** From 0 to 1. */
  peakAmplitude: number;
  notes: Note[];
};

const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;
const DECAY_RATE = 3;

const PITCHES_HZ = { A4: 440, C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5, E6: 1318.51 };

/**
 * Keyed by file name, which Android limits to lowercase letters, digits and underscores. Speech waits for
 * the sound, so each lasts under 1.5 s. Each has its own note count, contour and timbre.
 */
export const SOUNDS: Record<string, Sound> = {
  // One soft wooden note.
  step: {
    partials: [
      [1, 1],
      [4, 0.12],
    ],
    attackS: 0.012,
    peakAmplitude: 0.6,
    notes: [{ startS: 0, frequencyHz: PITCHES_HZ.G5, durationS: 0.5 }],
  },
  // Two equal strikes, like the bell on a bus.
  bell: {
    partials: [
      [0.5, 0.2],
      [1, 1],
      [2, 0.3],
      [2.76, 0.16],
    ],
    attackS: 0.006,
    peakAmplitude: 0.9,
    notes: [
      { startS: 0, frequencyHz: PITCHES_HZ.E6, durationS: 0.8 },
      { startS: 0.36, frequencyHz: PITCHES_HZ.E6, durationS: 1 },
    ],
  },
  // A rising major arpeggio.
  get_off: {
    partials: [
      [1, 1],
      [2, 0.4],
      [3, 0.15],
    ],
    attackS: 0.012,
    peakAmplitude: 0.9,
    notes: [
      { startS: 0, frequencyHz: PITCHES_HZ.C5, durationS: 0.45 },
      { startS: 0.16, frequencyHz: PITCHES_HZ.E5, durationS: 0.45 },
      { startS: 0.32, frequencyHz: PITCHES_HZ.G5, durationS: 0.45 },
      { startS: 0.48, frequencyHz: PITCHES_HZ.C6, durationS: 0.8 },
    ],
  },
  // Three slow falling notes with a reedy tone.
  warning: {
    partials: [
      [1, 1],
      [3, 0.3],
      [5, 0.08],
    ],
    attackS: 0.04,
    peakAmplitude: 0.8,
    notes: [
      { startS: 0, frequencyHz: PITCHES_HZ.E5, durationS: 0.5 },
      { startS: 0.32, frequencyHz: PITCHES_HZ.C5, durationS: 0.5 },
      { startS: 0.64, frequencyHz: PITCHES_HZ.A4, durationS: 0.7 },
    ],
  },
};

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function computeNoteSample({ partials, attackS }: Sound, note: Note, timeS: number): number {
  const elapsedS = timeS - note.startS;
  const progress = elapsedS / note.durationS;
  if (progress < 0 || progress > 1) return 0;

  // The envelope starts and ends at zero, so the note has no click.
  const envelope = Math.min(1, elapsedS / attackS) * Math.exp(-DECAY_RATE * progress) * (1 - progress ** 4);
  const phase = 2 * Math.PI * note.frequencyHz * elapsedS;
  return envelope * sumValues(partials.map(([ratio, amplitude]) => amplitude * Math.sin(ratio * phase)));
}

/** Returns 16-bit mono PCM, which both platforms accept as a notification sound. */
export function synthesizeWav(sound: Sound): Uint8Array {
  const durationS = Math.max(...sound.notes.map((note) => note.startS + note.durationS));
  const samples = Array.from({ length: Math.ceil(durationS * SAMPLE_RATE_HZ) }, (_, index) =>
    sumValues(sound.notes.map((note) => computeNoteSample(sound, note, index / SAMPLE_RATE_HZ))),
  );
  const gain = (sound.peakAmplitude * MAX_SAMPLE_VALUE) / Math.max(...samples.map(Math.abs));

  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    SAMPLE_RATE_HZ,
    '16',
    samples.map((sample) => Math.round(sample * gain)),
  );
  return waveFile.toBuffer();
}
