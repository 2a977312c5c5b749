import { useEffect, useState, type ReactNode } from 'react';
import { listUnreadable, removeUnreadable, type Unreadable } from '@/services/accounts';
import { logAs } from '@/services/errors';
import { Dialog, Irreversible, MenuRow, PictureWell, Section, Txt } from '@/ui';
import { t } from './strings';

function nameOf({ kind, keys, nickname }: Unreadable): string {
  const what = t(`unreadable.kind.${kind}`, { count: keys.length });
  return nickname === null ? what : t('unreadable.whose', { what, name: nickname });
}

/** Whatever this device has stored and can't read. Draws nothing when all is well. */
export function UnreadableRows(): ReactNode {
  const [all, setAll] = useState<Unreadable[]>([]);
  const [chosen, setChosen] = useState<Unreadable | null>(null);
  useEffect(() => {
    listUnreadable().then(
      (found) => found.length > 0 && setAll(found),
      logAs('listing unreadable records'),
    );
  }, []);
  if (all.length === 0) return null;

  async function remove(doomed: Unreadable): Promise<void> {
    removeUnreadable(doomed);
    setAll(all.filter((each) => each !== doomed));
    setChosen(null);
  }

  return (
    <Section title={t('unreadable.title')}>
      {all.map((each) => (
        <MenuRow
          key={each.id}
          hue="gold"
          lead={<PictureWell name="puzzle" hue="white" size={44} />}
          label={nameOf(each)}
          detail={t(`unreadable.${each.flaw}`)}
          onPress={() => setChosen(each)}
        />
      ))}
      {chosen && (
        <Dialog named title={nameOf(chosen)} onClose={() => setChosen(null)}>
          <Txt>{t(`unreadable.${chosen.flaw}Detail`)}</Txt>
          <Irreversible
            warning={t(chosen.profile ? 'unreadable.profileWarning' : 'unreadable.warning')}
            label={t('unreadable.remove')}
            work={() => remove(chosen)}
          />
        </Dialog>
      )}
    </Section>
  );
}
