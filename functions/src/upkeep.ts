import { forgetFailedCodes } from './classes/throttle';
import { upgradeSummaries } from './games/repair';
import { tombstones } from './platform/store';
import { finishDeletions } from './pupils/deletion';
import { expirePupils } from './pupils/expiry';
import { finishMerges } from './pupils/merging';
import { markMissedTasks } from './tasks/following';
import { upgradeTasks } from './tasks/upgrading';

export async function doUpkeep(now: number): Promise<void> {
  await markMissedTasks(now);
  await forgetFailedCodes(now);
  await finishDeletions(tombstones.where('pendingFor', '!=', null));
  await finishMerges();
  await expirePupils(now);
  // Last, because after a release they may use all of the run's time.
  await upgradeTasks();
  await upgradeSummaries();
}
