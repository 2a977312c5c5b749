import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Tiles } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Pinned } from '../text/Pinned';
import { Txt } from '../text/Txt';
import { stakeText, type Stake } from './stakes';

interface Props {
  stake: Stake;
  onStay: () => void;
  onLeave: () => void;
}

/** Says what leaving would lose, and offers both ways on. */
export function StakeQuestion({ stake, onStay, onLeave }: Props): ReactNode {
  const { low } = useViewport();
  return (
    <>
      <Txt>{stakeText(`${stake}.detail`)}</Txt>
      <Pinned>
        <Tiles columns={low ? 2 : 1}>
          <Button label={stakeText(`${stake}.stay`)} onPress={onStay} />
          <Button hue="white" label={stakeText(`${stake}.leave`)} onPress={onLeave} />
        </Tiles>
      </Pinned>
    </>
  );
}
