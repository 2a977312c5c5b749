import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../art';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { radius, space, type Hue } from '../tokens';
import { Problem } from './Problem';

interface Props {
  icon: IconName;
  text: string;
  /** A list under the text. */
  items?: string[];
  hue?: Hue;
  /** Buttons, and what went wrong with them. */
  children?: ReactNode;
  problem?: string | null;
}

/** Something worth knowing, which stays on the screen for as long as it is true. */
export function InfoCard({ icon, text, items, hue = 'blue', children, problem }: Props): ReactNode {
  const { largeText, hugeText } = useViewport();
  return (
    <Card hue={hue} style={styles.note}>
      <Row wrap>
        <Row gap="gap" style={[styles.words, { flexBasis: largeText ? 520 : 320 }]}>
          {!hugeText && <Icon name={icon} size={24} />}
          <Column grow gap={hugeText ? 'gap' : 'xs'}>
            <Txt look={items ? 'strong' : 'body'}>{text}</Txt>
            {items?.map((item, place) => (
              <Txt key={place} look={hugeText ? 'small' : 'body'}>
                {item}
              </Txt>
            ))}
          </Column>
        </Row>
        {Children.toArray(children).length > 0 && (
          <Row wrap style={styles.buttons}>
            {children}
          </Row>
        )}
      </Row>
      <Problem text={problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.gap, borderRadius: radius.md },
  words: { flexGrow: 1, flexShrink: 1 },
  buttons: { maxWidth: '100%' },
});
