import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { afterPaint, Coverable } from '@/ui';

/** These have a row for each pupil, so they are taken down only after the next screen has painted. */
const LONG_LISTS = ['Picker', 'Class', 'GrownUpSettings'];

interface Page {
  key: string;
  name: string;
  screen: ReactNode;
}

/**
 * In a browser the native stack only shows its top screen, but it first loads and measures headers
 * that this app never draws.
 */
function PageStack(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const pages = state.routes.map(({ key, name }) => ({
    key,
    name,
    screen: descriptors[key]!.render(),
  }));
  return render(<Pile pages={pages} />);
}

function Pile({ pages }: { pages: Page[] }): ReactNode {
  const [painted, setPainted] = useState(pages);
  useEffect(() => afterPaint(() => setPainted(pages)), [pages]);
  const leaving = painted.filter(
    (page) => LONG_LISTS.includes(page.name) && !pages.some(({ key }) => key === page.key),
  );
  return [...pages, ...leaving].map((page) => (
    <Coverable key={page.key} covered={page !== pages.at(-1)} style={StyleSheet.absoluteFill}>
      {page.screen}
    </Coverable>
  ));
}

export const Stack = createNavigatorFactory(PageStack)();
