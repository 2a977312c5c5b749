import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverableProps } from './Coverable';

// Safari has `content-visibility` only from version 18.
const HIDING = `
  div[data-covered] { content-visibility: hidden; position: absolute; inset: 0; z-index: -1 }
  @supports not (content-visibility: hidden) { div[data-covered] { display: none } }`;

/** A caret left in what gets covered would be looked for through all of it, on every frame. */
function dropCaret(): void {
  if (document.activeElement?.matches('button, [role=tab]')) getSelection()?.removeAllRanges();
}

/** A browser throws away the layout of what has no `display`, but keeps that of hidden content. */
export function Coverable({ covered, children, ...view }: CoverableProps): ReactNode {
  const hidden = covered && { 'aria-hidden': true, dataSet: { covered: '' } };
  return (
    <View onFocus={dropCaret} {...hidden} {...view}>
      <style href="covered" precedence="default">
        {HIDING}
      </style>
      {children}
    </View>
  );
}
