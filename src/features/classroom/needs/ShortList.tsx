import { useState, type ReactNode } from 'react';
import { Card, PictureWell, PillButton, Row, Section, SparePond, Txt } from '@/ui';
import { t } from './strings';

interface Props {
  title: string;
  /** What is said when there are no rows, which is good news. */
  allClear: string;
  /** How many rows show until the rest are asked for. */
  few: number;
  /** It takes its column's spare height. */
  tall?: boolean;
  children: ReactNode[];
}

export function ShortList({ title, allClear, few, tall, children: rows }: Props): ReactNode {
  const [all, setAll] = useState(false);
  // The button takes the room of one row, so it never stands for just one.
  const hidden = all || rows.length <= few + 1 ? 0 : rows.length - few;
  return (
    <Card style={tall && { flexGrow: 1 }}>
      <Section title={title}>
        {rows.length === 0 && (
          <Row gap="gap">
            <PictureWell name="lily" hue="green" size={44} />
            <Txt look="small" soft grow>
              {allClear}
            </Txt>
          </Row>
        )}
        {rows.slice(0, rows.length - hidden)}
        {hidden > 0 && (
          <PillButton label={t('more', { count: hidden })} onPress={() => setAll(true)} />
        )}
      </Section>
      {tall && <SparePond />}
    </Card>
  );
}
