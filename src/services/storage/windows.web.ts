const channel = new BroadcastChannel('tallyhop');

/** Tabs share one storage and would write over each other's games, so the newest takes over. */
export function whenOpenedElsewhere(stop: () => void): void {
  channel.onmessage = stop;
  channel.postMessage('opened');
}

/** A hidden tab can be ended without another word, so hiding counts as closing. */
export function whenClosing(save: () => void): void {
  addEventListener('pagehide', save);
  addEventListener('visibilitychange', save);
}
