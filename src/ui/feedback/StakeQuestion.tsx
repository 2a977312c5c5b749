import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Txt } from '../text/Txt';
import { Replies } from './Replies';
import { stakeText, type Stake } from './stakes';

interface Props {
  stake: Stake;
  onStay: () => void;
  onLeave: () => void;
}

/** Says what leaving would lose, and offers both ways on. */
export function StakeQuestion({ stake, onStay, onLeave }: Props): ReactNode {
  return (
    <>
      <Txt>{stakeText(`${stake}.detail`)}</Txt>
      <Replies>
        <Button label={stakeText(`${stake}.stay`)} onPress={onStay} />
        <Button hue="white" label={stakeText(`${stake}.leave`)} onPress={onLeave} />
      </Replies>
    </>
  );
}
