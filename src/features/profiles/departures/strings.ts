import { addStrings } from '@/ui';

export const t = addStrings('departures', {
  deleted_one: 'The profile of {{name}} was deleted by a grown-up.',
  deleted_other: '{{count}} profiles were deleted by a grown-up.',
  leftClass_one: '{{name}} has left the class, and is off this device.',
  leftClass_other: '{{count}} players have left the class, and are off this device.',
  unlinked_one: '{{name}} is no longer linked to this family, and is off this device.',
  unlinked_other: '{{count}} players are no longer linked to this family, and are off this device.',
  kept_one: '{{name}} can keep playing. New games are now saved on this device only.',
  kept_other: '{{count}} players can keep playing. New games are now saved on this device only.',
  dismiss: 'OK',
});
