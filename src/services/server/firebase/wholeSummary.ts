import type { Summary } from '@/core';
import type { Failure } from '../../errors';
import type { Watch } from '../types';
import type { Connection } from './connection';

/** Follows a summary. One that is damaged, or from an older release, is rebuilt before it is told. */
export function watchWholeSummary(
  { watchDocument, call }: Pick<Connection, 'watchDocument' | 'call'>,
  pupilId: string,
): Watch<Summary | null> {
  return (onValue, onFailure) => {
    // A reply is dropped once the listener has brought something newer, or has been stopped.
    let latest: Summary | null = null;
    const stop = watchDocument<Summary>(`summaries/${pupilId}`)((summary) => {
      latest = summary;
      if (!summary?.partial) return onValue(summary);
      call('repairSummary', { pupilId }).then(
        (whole) => latest === summary && onValue(whole),
        (failure: Failure) => latest === summary && onFailure(failure),
      );
    }, onFailure);

    return () => {
      latest = null;
      stop();
    };
  };
}
