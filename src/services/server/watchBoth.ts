import type { Watch } from './types';

/** Two watches as one, which stays silent until each has answered. */
export function watchBoth<One, Other>(one: Watch<One>, other: Watch<Other>): Watch<[One, Other]> {
  return (onValue, onFailure) => {
    const latest: { one?: One; other?: Other } = {};
    const note = (news: typeof latest): void => {
      Object.assign(latest, news);
      if ('one' in latest && 'other' in latest) onValue([latest.one as One, latest.other as Other]);
    };
    const stops = [
      one((value) => note({ one: value }), onFailure),
      other((value) => note({ other: value }), onFailure),
    ];
    return () => stops.forEach((stop) => stop());
  };
}
