import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { factText, helpWith, skillById, type Fact, type Help, type Recall } from '@/core';
import { Captioned, Card, Picture, Txt } from '@/ui';
import type { Learner } from './learner';
import { t } from './strings';

/** A line never breaks inside a sum. */
export const unbroken = (fact: Fact): string => factText(fact).replaceAll(' ', '\u00A0');

function helpText(help: Help, name: string): string {
  if (help.kind === 'done') return t('help.done', { name });
  if (help.kind === 'method' || help.kind === 'next') {
    return t(`help.${help.kind}`, {
      ...help,
      name,
      sample: unbroken(skillById(help.skill).sample),
    });
  }
  const most = help.facts.map(unbroken);
  const last = most.pop()!;
  const facts = most.length > 0 ? t('help.and', { most: most.join(', '), last }) : last;
  return t(`help.${help.kind}`, { name, facts, count: help.facts.length });
}

export function helpSentence(
  recall: Recall,
  { nickname: name, startSkill }: Learner,
  unplayed = false,
): string {
  return unplayed ? t('help.first', { name }) : helpText(helpWith(recall, startSkill), name);
}

interface Props {
  recall: Recall;
  learner: Learner;
  unplayed?: boolean;
  style?: ViewStyle;
}

/** One plain sentence that tells an adult what to help with. */
export function HelpCard({ recall, learner, unplayed, style }: Props): ReactNode {
  return (
    <Card hue="gold" style={style}>
      <Captioned
        picture={<Picture name="bulb" size={36} />}
        title={
          <Txt look="small" soft>
            {t('help.title')}
          </Txt>
        }
      >
        <Txt testID="help">{helpSentence(recall, learner, unplayed)}</Txt>
      </Captioned>
    </Card>
  );
}
