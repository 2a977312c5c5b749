import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Txt } from '../text/Txt';
import { space } from '../tokens';
import { Column, Row } from './stacks';

interface Props {
  title: string;
  large?: boolean;
  /** A count or remark at the end of the heading's line. */
  aside?: string;
  children: ReactNode;
}

export function Section({ title, large, aside, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row wrap style={styles.heading}>
        <Txt role="heading" aria-level={2} look={large ? 'title' : 'heading'}>
          {title}
        </Txt>
        {aside !== undefined && (
          <Txt look="small" soft>
            {aside}
          </Txt>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
