import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hues, Icon, palette, radius, Row, size, surfaces, Tappable, Txt, useViewport } from '@/ui';
import { CountDot } from './CountDot';
import { t } from './strings';

const TABS = [
  { name: 'play', icon: 'game-controller' },
  { name: 'tasks', icon: 'clipboard' },
  { name: 'challenge', icon: 'flash' },
  { name: 'me', icon: 'happy' },
] as const;

export type HomeTab = (typeof TABS)[number]['name'];

interface Props {
  tab: HomeTab;
  tasksDue: number;
  onTab: (tab: HomeTab) => void;
}

export function TabRow({ tab, tasksDue, onTab }: Props): ReactNode {
  const { low } = useViewport();
  return (
    <Row role="tablist" gap="none" style={[surfaces.card, { padding: low ? 3 : 6 }]}>
      {TABS.map(({ name, icon }) => {
        const open = name === tab;
        const count = name === 'tasks' ? tasksDue : 0;
        const label = t(`tabs.${name}`);
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${label}, ${t('tasksDue', { count })}` : label}
            aria-selected={open}
            onPress={() => onTab(name)}
            style={[styles.tab, { minHeight: low ? size.touch : size.button }, open && styles.open]}
          >
            <Icon name={icon} size={24} color={open ? palette.ink : palette.softInk} />
            <Txt look="tag" soft={!open} zoom={1}>
              {label}
            </Txt>
            <CountDot count={count} style={styles.count} />
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  open: { backgroundColor: hues.green.tint },
  count: { top: 2, left: '56%' },
});
