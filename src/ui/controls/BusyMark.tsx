import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAtStake } from '../feedback/stakes';
import { palette } from '../tokens';

/** Takes the place of a button's icon while its work is under way. */
export function BusyMark(): ReactNode {
  useAtStake('sending');
  return <ActivityIndicator aria-hidden color={palette.ink} />;
}
