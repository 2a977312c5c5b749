import { logError } from '../errors';
import { loadClip } from './clip';
import type { Clip } from './types';

const SOURCES = {
  right: () => require('../../../assets/sounds/right.wav'),
  wrong: () => require('../../../assets/sounds/wrong.wav'),
  record: () => require('../../../assets/sounds/record.wav'),
  finish: () => require('../../../assets/sounds/finish.wav'),
  reward: () => require('../../../assets/sounds/reward.wav'),
  invite: () => require('../../../assets/sounds/invite.wav'),
  tick: () => require('../../../assets/sounds/tick.wav'),
};

type SoundCue = keyof typeof SOURCES;

const clips = new Map<SoundCue, Clip>();
let soundOn = true;

function clipFor(cue: SoundCue): Clip {
  const clip = clips.get(cue) ?? loadClip(SOURCES[cue]());
  clips.set(cue, clip);
  return clip;
}

async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    // A device may refuse to play, as during a call. The screen shows all that a sound says.
    logError('sound', error);
  }
}

/** Loads every sound ahead of its first use. */
export function prepareSounds(): void {
  if (!soundOn) return;
  for (const cue of Object.keys(SOURCES) as SoundCue[]) void attempt(() => clipFor(cue));
}

export function playSound(cue: SoundCue): void {
  if (!soundOn) return;
  void attempt(async () => {
    const clip = clipFor(cue);
    await clip.rewind();
    // Sound may have been switched off during the rewind.
    if (soundOn) await clip.play();
  });
}

export function setSoundOn(on: boolean): void {
  soundOn = on;
  if (!on) clips.forEach((clip) => void attempt(clip.pause));
}
