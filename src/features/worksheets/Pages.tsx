import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { palette } from '@/ui';

/** Shows the very page that is printed. */
export function Pages({ html, label }: { html: string; label: string }): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // The system's text size would otherwise push the sheets out of shape.
      textZoom={100}
      style={{ backgroundColor: palette.page }}
    />
  );
}
