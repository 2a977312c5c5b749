const RATE = 22_050;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.05;

// Every tune is in C major pentatonic, so sounds that overlap still agree.
const [E4, G4, C5, E5, G5, A5, C6, E6] = [329.6, 392, 523.3, 659.3, 784, 880, 1046.5, 1318.5];

const wave = (cycles) => Math.sin(2 * Math.PI * cycles);
const ease = (progress) => Math.sin((Math.min(progress, 1) * Math.PI) / 2) ** 2;

/** A wooden bar: its note, and overtones that die away sooner. */
function marimba(pitch, time) {
  return (
    wave(pitch * time) * Math.exp(-time / 0.11) +
    0.14 * wave(2 * pitch * time) * Math.exp(-time / 0.07) +
    0.2 * wave(4 * pitch * time) * Math.exp(-time / 0.02)
  );
}

/** A drop of water: a short note that slides upwards. */
function drop(pitch, time) {
  return wave(pitch * time * (1 + 6 * time)) * Math.exp(-time / 0.025);
}

/** One note every `step` seconds, the last ringing for `ring`. A nested list is a chord or a rest. */
const TUNES = {
  right: { voice: marimba, notes: [G5, C6], step: 0.07, ring: 0.3, peak: 0.55 },
  wrong: { voice: marimba, notes: [G4, E4], step: 0.13, ring: 0.3, peak: 0.38 },
  record: { voice: marimba, notes: [E5, G5, C6, [E6, G5]], step: 0.07, ring: 0.4, peak: 0.6 },
  finish: { voice: marimba, notes: [C5, E5, G5, [C6, E5]], step: 0.12, ring: 0.42, peak: 0.6 },
  reward: {
    voice: marimba,
    notes: [G5, A5, C6, [], A5, [E6, C6]],
    step: 0.08,
    ring: 0.42,
    peak: 0.6,
  },
  invite: { voice: marimba, notes: [E5, A5, [], E5, A5], step: 0.1, ring: 0.32, peak: 0.5 },
  tick: { voice: drop, notes: [E5], step: 0, ring: 0.1, peak: 0.3 },
};

function synthesise({ voice, notes, step, ring, peak }) {
  const strikes = notes.flatMap((chord, beat) =>
    [chord].flat().map((pitch) => ({ pitch, start: beat * step })),
  );
  const length = Math.round(((notes.length - 1) * step + ring) * RATE);
  // Each note eases in and the whole eases out, since a sudden edge is heard as a click.
  const samples = Array.from({ length }, (_, index) => {
    const level = strikes.reduce((sum, { pitch, start }) => {
      const age = index / RATE - start;
      return age < 0 ? sum : sum + voice(pitch, age) * ease(age / ATTACK_SECONDS);
    }, 0);
    return level * ease((length - 1 - index) / RATE / RELEASE_SECONDS);
  });
  const loudest = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample * peak) / loudest);
}

/** Mono, 16-bit PCM. */
function toWav(samples) {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

export function makeSounds() {
  return Object.fromEntries(
    Object.entries(TUNES).map(([cue, tune]) => [
      `assets/sounds/${cue}.wav`,
      toWav(synthesise(tune)),
    ]),
  );
}
