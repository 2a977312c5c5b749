export { ChallengeScreen } from './live/ChallengeScreen';
export { InviteBanner } from './lobby/InviteBanner';
export { LobbyTab } from './lobby/LobbyTab';
export { useChallenges, useFollowedChallenges } from './useChallenges';
