import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hues, radius, Row, size, space, surfaces, Tappable, Txt } from '@/ui';
import { t } from '../strings';

const CLASS_TABS = ['overview', 'needs'] as const;

export type ClassTab = (typeof CLASS_TABS)[number];

interface Props {
  tab: ClassTab;
  onTab: (tab: ClassTab) => void;
}

export function ClassTabs({ tab, onTab }: Props): ReactNode {
  return (
    <Row role="tablist" gap="none" style={[surfaces.card, styles.tabs]}>
      {CLASS_TABS.map((name) => (
        <Tappable
          key={name}
          role="tab"
          aria-label={t(`detail.${name}`)}
          aria-selected={name === tab}
          onPress={() => onTab(name)}
          style={[styles.tab, name === tab && styles.open]}
        >
          <Txt look="strong" soft={name !== tab} maxFontSizeMultiplier={1.3}>
            {t(`detail.${name}`)}
          </Txt>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: space.xs, borderRadius: radius.round },
  tab: {
    flexGrow: 1,
    minWidth: 92,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  open: { backgroundColor: hues.green.tint },
});
