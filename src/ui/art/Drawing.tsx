import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { heightAt, toSvg, type Artwork } from './artwork';

const trees = new Map<string, JsxAST | null>();

/** Parses a picture when it is first shown, and never again. */
function treeOf(artwork: Artwork): JsxAST | null {
  const tree = trees.get(artwork.body) ?? parse(toSvg(artwork));
  trees.set(artwork.body, tree);
  return tree;
}

interface Props {
  artwork: Artwork;
  width: number;
  style?: ViewStyle;
}

export function Drawing({ artwork, width, style }: Props): ReactElement {
  const box = { width, height: heightAt(width, artwork) };
  const marginTop = -heightAt(width, { ...artwork, height: artwork.overhang ?? 0 });
  // On a phone, it is View that turns aria-hidden into the native accessibility props.
  return (
    <View aria-hidden style={[box, { marginTop }, style]}>
      <SvgAst ast={treeOf(artwork)} override={box} />
    </View>
  );
}
