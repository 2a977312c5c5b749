import type { ReactNode } from 'react';
import { privacyPolicy, type PolicySection } from '@/core/policy';
import { Card, PictureWell, Row, Screen, TitleBar, Txt, type Hue, type PictureName } from '@/ui';
import { t } from './strings';

const OPERATOR = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
};

const PICTURES: Record<PolicySection['id'], { name: PictureName; hue: Hue }> = {
  promise: { name: 'lock', hue: 'white' },
  children: { name: 'backpack', hue: 'orange' },
  adults: { name: 'books', hue: 'blue' },
  readers: { name: 'eyes', hue: 'purple' },
  account: { name: 'key', hue: 'coral' },
  pupils: { name: 'calendar', hue: 'gold' },
  contact: { name: 'bulb', hue: 'green' },
};

export function PrivacyScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen column header={<TitleBar title={t('privacy')} onBack={onBack} />}>
      {privacyPolicy(OPERATOR).map(({ id, title, paragraphs }) => (
        // Nothing here is a control, so the cards give a keyboard something to scroll by.
        <Card key={id} tabIndex={0} hue={id === 'promise' ? 'green' : undefined}>
          <Row gap="gap">
            <PictureWell {...PICTURES[id]} size={44} />
            <Txt role="heading" aria-level={2} look="heading" grow>
              {title}
            </Txt>
          </Row>
          {paragraphs.map((paragraph) => (
            <Txt key={paragraph} selectable>
              {paragraph}
            </Txt>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
