import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../controls/RoundButton';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { size } from '../tokens';
import { Column, Row } from './stacks';
import { useViewport } from './useViewport';

interface Props {
  title: string;
  /** With a subtitle the title is a user's own text: it stands at the left, in the fuller font. */
  subtitle?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, children }: Props): ReactNode {
  const { low } = useViewport();
  const named = subtitle !== undefined;
  // A phone on its side shares this row with the main action.
  const centered = !named && !low;
  return (
    <Row style={styles.bar}>
      {(onBack || !named) && (
        <Row style={styles.end}>
          {onBack && <RoundButton icon="chevron-back" label={words('back')} onPress={onBack} />}
        </Row>
      )}
      <Column gap="none" grow>
        <Txt role="heading" look={named ? 'name' : 'title'} center={centered} numberOfLines={2}>
          {title}
        </Txt>
        {named && (
          <Txt look="small" soft numberOfLines={2}>
            {subtitle}
          </Txt>
        )}
      </Column>
      {(children || centered) && <Row style={styles.end}>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touch },
  end: { minWidth: size.touch },
});
