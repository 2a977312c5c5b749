import type { ReactNode } from 'react';

export function Pages({ html, label }: { html: string; label: string }): ReactNode {
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
