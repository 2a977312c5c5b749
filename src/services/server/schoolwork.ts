import type { Calls } from '@/core';
import type { Failure } from '../errors';
import type { AdultServer } from './adultServer';
import type { Watch } from './types';

export type Schoolwork = Calls['readSchoolwork']['output'];

/** A child's class and owed tasks by name, asked for again whenever what is owed changes. */
export function watchSchoolwork(server: AdultServer, pupilId: string): Watch<Schoolwork> {
  return (onValue, onFailure) => {
    let asked = 0;
    const stop = server.watchUnfinished(pupilId)((unfinished) => {
      const turn = ++asked;
      const taskIds = unfinished.map(({ taskId }) => taskId);
      server.call('readSchoolwork', { pupilId, taskIds }).then(
        (schoolwork) => turn === asked && onValue(schoolwork),
        (failure: Failure) => turn === asked && onFailure(failure),
      );
    }, onFailure);

    return () => {
      asked += 1;
      stop();
    };
  };
}
