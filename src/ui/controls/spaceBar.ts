/** Phones press a focused control with the space bar by themselves. */
export function spaceBarPresses(_onPress: () => void): object {
  return {};
}
