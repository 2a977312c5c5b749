import type { Player } from '@/services/players';

/** What a profile on the device and a pupil on the server both say of a child. */
export type Learner = Pick<Player['profile'], 'nickname' | 'startSkill' | 'outfitId'>;
