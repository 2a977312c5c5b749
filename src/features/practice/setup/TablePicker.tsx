import { useState, type ReactNode } from 'react';
import { Choice, Column, Dialog, MenuRow, Picture, Tiles, Txt, type Hue } from '@/ui';
import { t } from '../strings';

interface Props {
  tables: readonly number[];
  table: number | null;
  hue: Hue;
  onChange: (table: number | null) => void;
}

const tableName = (table: number | null): string =>
  table === null ? t('setup.allTables') : t('setup.oneTable', { table });

export function TablePicker({ tables, table, hue, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);

  const option = (each: number | null): ReactNode => (
    <Choice
      key={each}
      label={tableName(each)}
      hue={hue}
      chosen={each === table}
      onChoose={() => {
        onChange(each);
        setOpen(false);
      }}
    >
      <Txt look={each === null ? 'name' : 'figure'}>{each ?? tableName(null)}</Txt>
    </Choice>
  );

  return (
    <>
      <MenuRow
        label={t('setup.table')}
        detail={tableName(table)}
        lead={<Picture name="abacus" size={28} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('setup.pickTable')} onClose={() => setOpen(false)}>
          <Column gap="sm" role="radiogroup" aria-label={t('setup.table')}>
            {option(null)}
            <Tiles columns={tables.length % 3 === 0 ? 3 : 4} gap="sm">
              {tables.map(option)}
            </Tiles>
          </Column>
        </Dialog>
      )}
    </>
  );
}
