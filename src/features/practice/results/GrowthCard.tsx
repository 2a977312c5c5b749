import type { ReactNode } from 'react';
import {
  currentSkill,
  isPassed,
  skillById,
  skillName,
  skillStars,
  toNextStar,
  type Question,
  type SkillId,
} from '@/core';
import type { Player } from '@/services/players';
import { Card, Column, FactChips, Row, Stars, Txt } from '@/ui';
import { t } from '../strings';

interface Props {
  player: Player;
  skills: SkillId[];
  known: Question[];
}

const MOST_CHIPS = 12;

/** What grew: the stars of some skills, and the facts now known. */
export function GrowthCard({ player, skills, known }: Props): ReactNode {
  if (skills.length + known.length === 0) return null;
  return (
    <Card testID="growth" gap="sm">
      {skills.map((id) => (
        <Row key={id}>
          <Column grow gap="none">
            <Txt look="strong">{skillName(id)}</Txt>
            <Txt look="small" soft>
              {outlook(player, id, id === skills.at(-1))}
            </Txt>
          </Column>
          <Stars count={skillStars(player.ledger.summary.recall, id)} size={30} />
        </Row>
      ))}
      {known.length > 0 && (
        <>
          <Txt look="small" soft>
            {t('results.nowKnown')}
          </Txt>
          <FactChips facts={known.slice(0, MOST_CHIPS)} stateOf={() => 'known'} />
        </>
      )}
      {known.length > MOST_CHIPS && (
        <Txt look="small" soft center>
          {t('results.more', { count: known.length - MOST_CHIPS })}
        </Txt>
      )}
    </Card>
  );
}

function outlook({ ledger, profile }: Player, id: SkillId, last: boolean): string {
  const { recall } = ledger.summary;
  if (!isPassed(recall, id))
    return t(`results.toStar.${skillById(id).kind}`, { count: toNextStar(recall, id) ?? 0 });
  const next = currentSkill(recall, profile.startSkill);
  // A child who has yet to start on the path has no next pad.
  const onPath = last && profile.startSkill !== null && !isPassed(recall, next.id);
  return onPath ? t('results.nextPad', { name: next.name }) : t('results.passed');
}
