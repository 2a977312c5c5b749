import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, words } from '@/ui';
import { Pages, type PagesProps } from './Pages';

/** When the document changes, the last one stays in front until the new one has loaded behind it. */
export function Preview({ html, label, onLoad }: PagesProps): ReactNode {
  const [loaded, setLoaded] = useState<string>();
  function show(): void {
    setLoaded(html);
    onLoad?.();
  }
  return (
    <Column grow>
      {[...new Set([html, loaded ?? html])].map((each) => (
        <View key={each} style={StyleSheet.absoluteFill}>
          <Pages
            html={each}
            {...(each === html ? { label, onLoad: show } : { label: words('loading') })}
          />
        </View>
      ))}
    </Column>
  );
}
