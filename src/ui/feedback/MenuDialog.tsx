import { useState, type ReactNode } from 'react';
import { Icon, type IconName } from '../art';
import { MenuRow } from '../controls/rows';
import { DialogFrame, DialogPage } from './Dialog';

export interface MenuItem {
  icon: IconName;
  label: string;
  grave?: boolean;
  /** The item either opens a step in the same dialog, or closes the dialog and acts. */
  step?: ReactNode;
  /** A step that is a `DialogPage`, with a title and footer of its own. */
  page?: ReactNode;
  act?: () => void;
}

interface Props {
  /** The name of what the menu acts on. */
  title: string;
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuDialog({ title, items, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState<string>();
  const offered = items.filter((item) => item !== false);
  const open = offered.find((item) => item.label === chosen);

  function choose({ label, act }: MenuItem): void {
    if (!act) return setChosen(label);
    onClose();
    act();
  }

  return (
    <DialogFrame title={title}>
      {open?.page ?? (
        <DialogPage named title={title} onClose={onClose}>
          {open?.step ??
            offered.map((item) => (
              <MenuRow
                key={item.label}
                hue={item.grave ? 'coral' : 'white'}
                lead={<Icon name={item.icon} size={22} />}
                label={item.label}
                onPress={() => choose(item)}
              />
            ))}
        </DialogPage>
      )}
    </DialogFrame>
  );
}
