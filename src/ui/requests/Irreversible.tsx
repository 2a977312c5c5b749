import type { ReactNode } from 'react';
import type { IconName } from '../art';
import { HoldButton } from '../controls/HoldButton';
import { Problem } from '../feedback/Problem';
import { Txt } from '../text/Txt';
import { useAction } from './useAction';

interface Props {
  /** Says what will be lost. */
  warning: string;
  label: string;
  icon?: IconName;
  work: () => Promise<unknown>;
  /** A choice to make first. */
  children?: ReactNode;
}

/** The last step of anything that can't be undone. */
export function Irreversible({ warning, label, icon, work, children }: Props): ReactNode {
  const action = useAction();
  return (
    <>
      <Txt>{warning}</Txt>
      {children}
      <Problem text={action.problem} />
      <HoldButton label={label} icon={icon} busy={action.busy} onHeld={() => action.run(work)} />
    </>
  );
}
