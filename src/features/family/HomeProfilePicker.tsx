import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Identity } from '@/services/players';
import { Avatar, Choice, Column, PictureWell, Section, space, Txt } from '@/ui';
import type { Joiner } from './joiner';
import { t } from './strings';

// The player's id comes first, because it stays the same when a profile is added to the family.
const keyOf = (profile?: Joiner | null): string | undefined =>
  profile?.playerId ?? profile?.pupilId;

interface Props {
  profiles: (Joiner & Identity)[];
  /** Null for none of them, and undefined until the parent has said. */
  picked: Joiner | null | undefined;
  onPick: (profile: Joiner | null) => void;
}

/** Asks which of the family's profiles, if any, is the same child as a pupil at school. */
export function HomeProfilePicker({ profiles, picked, onPick }: Props): ReactNode {
  return (
    <Section title={t('link.who')}>
      <Column gap="sm" role="radiogroup" aria-label={t('link.who')}>
        {[...profiles, null].map((profile) => {
          const label = profile ? t('link.same', { name: profile.nickname }) : t('link.nobody');
          return (
            <Choice
              key={keyOf(profile) ?? label}
              label={label}
              chosen={picked !== undefined && keyOf(picked) === keyOf(profile)}
              onChoose={() => onPick(profile)}
              style={styles.choice}
            >
              {profile ? (
                <Avatar id={profile.avatarId} size={36} />
              ) : (
                <PictureWell name="school" hue="blue" size={36} />
              )}
              <Txt look="strong" grow>
                {label}
              </Txt>
            </Choice>
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    gap: space.gap,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
