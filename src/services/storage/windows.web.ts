const channel = new BroadcastChannel('tallyhop');

/** Tabs share one storage and would write over each other's games, so the newest takes over. */
export function whenOpenedElsewhere(stop: () => void): void {
  channel.onmessage = stop;
  channel.postMessage('opened');
}

export function whenClosing(save: () => void): void {
  addEventListener('pagehide', save);
}
