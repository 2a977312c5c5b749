import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * In a browser the native stack only shows its top screen, but it first loads and measures headers
 * that this app never draws.
 */
function PageStack(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, place) => (
      <View
        key={key}
        aria-hidden={place !== state.index}
        style={place === state.index ? StyleSheet.absoluteFill : styles.covered}
      >
        {descriptors[key]!.render()}
      </View>
    )),
  );
}

export const Stack = createNavigatorFactory(PageStack)();

const styles = StyleSheet.create({ covered: { display: 'none' } });
