import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

/**
 * React Native for Web throws and catches an error as it starts. If the script's top level is in
 * that error's stack, Chromium can parse the whole script a second time to find its line.
 */
export function mount(Root: ComponentType): void {
  queueMicrotask(() => registerRootComponent(Root));
}
