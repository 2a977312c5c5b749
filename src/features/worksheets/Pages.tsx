import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { palette } from '@/ui';

export interface PagesProps {
  html: string;
  label: string;
  onLoad?: () => void;
}

/** Shows the very page that is printed. */
export function Pages({ html, label, onLoad }: PagesProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      onLoadEnd={onLoad}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // The system's text size would otherwise push the sheets out of shape.
      textZoom={100}
      style={{ backgroundColor: palette.page }}
    />
  );
}
