import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  factText,
  focusOn,
  focusOptions,
  hasOption,
  skillPadText,
  toggleOption,
  topicLabel,
  type FocusOption,
  type SkillId,
  type Topic,
} from '@/core';
import { OPERATION_HUES } from '../art';
import { Choice } from '../controls/Choice';
import { Stars, starsText } from '../display/Stars';
import { Section } from '../layout/Section';
import { Column, Row, Tiles } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { space } from '../tokens';

export interface PickerProps {
  topic: Topic;
  onChange: (topic: Topic) => void;
  /** The stars of the pupil who is choosing. */
  stars?: (id: SkillId) => number;
}

/** "Everything", then the skills that the topic's operation and level can be narrowed to. */
export function FocusPicker(props: PickerProps): ReactNode {
  const { tight, largeText, hugeText } = useViewport();
  const { operation, level, skills = [] } = props.topic;
  const options = focusOptions(props.topic);
  const tiles = (ofTables: boolean): ReactNode[] =>
    options
      .filter(([{ table }]) => Boolean(table) === ofTables)
      .map((option) => <OptionTile key={option[0].id} option={option} {...props} />);
  const [tables, others] = [tiles(true), tiles(false)];
  const amongTables = tables.length > 0;

  const levelName = words(`levelName.${operation}.${level}`);
  const everything = (
    <Choice
      role="checkbox"
      label={`${words('everything')}, ${levelName}`}
      hue={OPERATION_HUES[operation]}
      chosen={skills.length === 0}
      onChoose={() => props.onChange({ operation, level, skills: [] })}
      style={!amongTables && styles.named}
    >
      <Txt look={tight ? 'tag' : 'strong'}>{words('everything')}</Txt>
      <Txt look={amongTables ? 'fine' : 'small'} soft center={amongTables}>
        {levelName}
      </Txt>
    </Choice>
  );

  return (
    <Section title={words('focusHeading')} aside={options.length > 1 ? words('focusHint') : ''}>
      <Column gap="sm" role="group" aria-label={words('focusHeading')}>
        {amongTables && hugeText && everything}
        {amongTables && (
          <Tiles columns={largeText || (tight && operation === 'mixed') ? 2 : 3} gap="sm">
            {!hugeText && everything}
            {tables}
          </Tiles>
        )}
        {(!amongTables || others.length > 0) && (
          <Tiles columns={largeText ? 1 : 2} gap="sm">
            {!amongTables && everything}
            {others}
          </Tiles>
        )}
      </Column>
    </Section>
  );
}

function OptionTile({
  option,
  topic,
  onChange,
  stars,
}: PickerProps & { option: FocusOption }): ReactNode {
  const { tight, tablet } = useViewport();
  const [{ id, table, sample }] = option;
  const ids = option.map((skill) => skill.id);
  const name = topicLabel(focusOn(ids));
  const short = table !== undefined && option.length === 1;
  const earned = stars ? Math.min(...ids.map(stars)) : null;
  const said = [name, factText(sample), ...(earned === null ? [] : [starsText(earned)])];

  return (
    <Choice
      role="checkbox"
      label={said.join(', ')}
      hue={OPERATION_HUES[topic.operation]}
      chosen={hasOption(topic, option)}
      onChoose={() => onChange(toggleOption(topic, option))}
      style={!table && styles.named}
    >
      <Txt look={tight && !short ? 'tag' : 'strong'} center={Boolean(table)}>
        {short ? skillPadText(id) : name}
      </Txt>
      <Row wrap gap="none" style={table ? styles.underTable : styles.underName}>
        <Txt look={table ? 'fine' : 'small'} soft>
          {factText(sample)}
        </Txt>
        {earned !== null && <Stars count={earned} size={tablet ? 17 : 13} />}
      </Row>
    </Choice>
  );
}

const styles = StyleSheet.create({
  named: { alignItems: 'stretch', paddingHorizontal: space.sm },
  underName: { justifyContent: 'space-between', columnGap: space.xs },
  underTable: { justifyContent: 'center', columnGap: space.xs },
});
