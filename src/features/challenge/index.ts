export { ChallengeScreen } from './ChallengeScreen';
export { InviteBanner, UnderInvites } from './lobby/InviteBanner';
export { LobbyTab } from './lobby/LobbyTab';
export { useChallenges } from './useChallenges';
export { useFollowedChallenges } from './useRacing';
