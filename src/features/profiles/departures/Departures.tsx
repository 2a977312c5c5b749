import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { sync } from '@/services/sync';
import { Column, InfoCard, measure, PillButton } from '@/ui';
import { t } from './strings';

/** Says why profiles have gone, in one sentence for each reason. */
export function Departures(): ReactNode {
  const departures = useStore(sync.departures);
  if (departures.length === 0) return null;

  const sentences = [...new Set(departures.map(({ why }) => why))].map((why) => {
    const alike = departures.filter((departure) => departure.why === why);
    return t(why, { count: alike.length, name: alike[0]!.nickname });
  });
  return (
    <Column aria-live="polite" style={styles.notice}>
      <InfoCard icon="people" text={sentences.join(' ')}>
        <PillButton
          hue="white"
          label={t('dismiss')}
          onPress={() => sync.departures.setState([], true)}
        />
      </InfoCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
});
