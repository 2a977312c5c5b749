// What a browser forgives and a phone does not. Every step of every phone test is checked for these.
import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

/** As React Native's ViewShadowNode decides. Any other view hands its children to its parent. */
function keepsChildren(props, style) {
  return Boolean(
    props.collapsable === false ||
    props.accessible ||
    props['aria-hidden'] ||
    ['none', 'box-only'].includes(style.pointerEvents ?? props.pointerEvents) ||
    (style.opacity ?? 1) !== 1 ||
    style.transform ||
    style.zIndex !== undefined ||
    style.display === 'none' ||
    style.overflow === 'hidden',
  );
}

function placeOf(node) {
  const names = new Set();
  for (let above = node; above && names.size < 8; above = above.parent) names.add(above.type.name);
  return [...names].filter(Boolean).join(' in ');
}

const keptChildren = new WeakMap();

export function faultsIn(root) {
  const faults = [];
  let dialogs = 0;

  function visit(node) {
    const { type, props, children } = node;
    if (!type) return faults.push(`“${node}” is drawn outside Text`);
    if (type === 'Modal' && ++dialogs > 1)
      faults.push(`${placeOf(node)} opens a second dialog, which iOS won't show`);
    if (type === 'View' || type === 'Text') {
      const style = StyleSheet.flatten(props.style) ?? {};
      for (const name in style)
        if (!NATIVE_STYLES[name]) faults.push(`${placeOf(node)} has the web-only style ${name}`);
      if (type === 'Text') return;

      // Android crashes if a view changes parent while its screen is leaving.
      const keeps = keepsChildren(props, style);
      if (children.length > 0 && keptChildren.get(node) === !keeps)
        faults.push(`${placeOf(node)} needs collapsable={false}`);
      keptChildren.set(node, keeps);
    }
    children.forEach(visit);
  }

  visit(root);
  return faults;
}
