import type { ReactNode } from 'react';
import { t } from './strings';

export function Pages({ html }: { html: string }): ReactNode {
  return (
    <iframe
      title={t('preview')}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
