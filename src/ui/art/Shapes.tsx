import type { ReactNode } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { toSvg, type Artwork } from './artwork';

export interface ShapesProps {
  artwork: Artwork;
  width: number | '100%';
  height: number | '100%';
  /** `none` stretches the shapes to fill the box. */
  preserveAspectRatio?: 'none';
}

const trees = new Map<string, JsxAST | null>();

/** Parses a picture when it is first shown, and never again. */
function treeOf(svg: string): JsxAST | null {
  const tree = trees.get(svg) ?? parse(svg);
  trees.set(svg, tree);
  return tree;
}

export function Shapes({ artwork, ...box }: ShapesProps): ReactNode {
  return <SvgAst ast={treeOf(toSvg(artwork))} override={box} />;
}
