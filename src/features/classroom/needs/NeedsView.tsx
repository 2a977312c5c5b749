import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ClassNeeds, SkillId } from '@/core';
import type { Pupil } from '@/services/server';
import { Column, Coverable, EmptyState, InfoCard, namesText, useViewport } from '@/ui';
import { ClassMap } from './ClassMap';
import { HopsCard } from './HopsCard';
import { GroupRow, WorryRow } from './rows';
import { ShortList } from './ShortList';
import { t } from './strings';

export interface NeedsActions {
  onGroupTask: (skillId: SkillId, pupilIds: string[]) => void;
  onBooklet: (bookletId: string) => void;
  onReport: (pupilId: string) => void;
}

interface Props {
  needs: ClassNeeds<Pupil>;
  go: NeedsActions;
}

export function NeedsView({ needs, go }: Props): ReactNode {
  const { counted, uncounted } = needs;
  const played = counted.some(({ totalAnswered }) => totalAnswered > 0);
  if (!played && uncounted.length === 0) {
    return <EmptyState mood="asleep" title={t('none')} detail={t('noneDetail')} />;
  }
  return (
    <>
      {uncounted.length > 0 && (
        <InfoCard icon="time" text={t('uncounted', { names: namesText(uncounted, 5) })} />
      )}
      {played && <NeedsCards needs={needs} go={go} />}
    </>
  );
}

/** False while Needs waits, ready drawn, behind the roster. */
export const NeedsShown = createContext(true);

/** A narrow screen has it out of view, and lays it out once the top has been painted. */
function LowerCard({ children }: { children: ReactNode }): ReactNode {
  const { wide } = useViewport();
  const painted = useDeferredValue(use(NeedsShown));
  return wide ? children : <Coverable covered={!painted}>{children}</Coverable>;
}

/** So many fill a phone. */
const FEW_GROUPS = 3;

function NeedsCards({ needs, go }: Props): ReactNode {
  const { twoColumns: wide, sideways } = useViewport();
  // The map is as tall as it is wide, so only an upright tablet has room under it.
  const hopsUnderMap = wide && !sideways;
  const hops = <HopsCard needs={needs} tall={hopsUnderMap} />;
  const worries = (
    <ShortList title={t('word.title')} allClear={t('word.none')} few={4} tall={wide}>
      {needs.worries.map((worry) => (
        <WorryRow key={worry.pupil.id} {...worry} onPress={() => go.onReport(worry.pupil.id)} />
      ))}
    </ShortList>
  );
  return (
    <Column gap={wide ? 'md' : 'gap'} style={wide && styles.beside}>
      <Column grow={wide}>
        <ShortList title={t('stuck.title')} allClear={t('stuck.none')} few={FEW_GROUPS}>
          {needs.groups.map(({ skill, pupils }) => (
            <GroupRow
              key={skill}
              skill={skill}
              pupils={pupils}
              onTask={() =>
                go.onGroupTask(
                  skill,
                  pupils.map(({ id }) => id),
                )
              }
              onBooklet={go.onBooklet}
            />
          ))}
        </ShortList>
        {needs.groups.length < FEW_GROUPS ? worries : <LowerCard>{worries}</LowerCard>}
        {!hopsUnderMap && <LowerCard>{hops}</LowerCard>}
      </Column>
      <Column grow={wide}>
        <LowerCard>
          <ClassMap facts={needs.facts} style={hopsUnderMap ? {} : styles.fill} />
        </LowerCard>
        {hopsUnderMap && hops}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexGrow: 1, flexDirection: 'row' },
  fill: { flexGrow: 1 },
});
