import type { ReactNode } from 'react';
import type { PagesProps } from './Pages';

export function Pages({ html, label, onLoad }: PagesProps): ReactNode {
  return (
    <iframe
      title={label}
      srcDoc={html}
      onLoad={onLoad}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
