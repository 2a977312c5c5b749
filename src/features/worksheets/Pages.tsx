import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { palette } from '@/ui';
import { t } from './strings';

/** Shows the very page that is printed. */
export function Pages({ html }: { html: string }): ReactNode {
  return (
    <WebView
      accessibilityLabel={t('preview')}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // The system's text size would otherwise push the sheets out of shape.
      textZoom={100}
      style={{ backgroundColor: palette.page }}
    />
  );
}
