/** A browser presses only true buttons with the space bar, so radios, switches and tabs need this. */
export function spaceBarPresses(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
