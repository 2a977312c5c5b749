import { useEffect } from 'react';
import { useStore } from 'zustand';
import { players } from '@/services/players';
import { preferences } from '@/services/settings';
import { speak, stopSpeaking } from '@/services/speech';
import { useAnnouncement } from '@/ui';

/**
 * Says the text whenever it changes: aloud if the profile asks for that, and otherwise to a screen
 * reader. A `passing` remark is gone too soon to be read aloud.
 */
export function useVoice(playerId: string, text: string | null, passing = false): void {
  const { sound } = useStore(preferences);
  const aloud = sound && !passing && players.find(playerId)?.profile.readAloud;

  useAnnouncement(aloud ? null : text);
  useEffect(() => {
    if (aloud && text) speak(text);
    return stopSpeaking;
  }, [aloud, text]);
}
