/** Tabs share one storage and would write over each other's games, so the newest takes over. */
export function whenOpenedElsewhere(stop: () => void): void {
  const channel = new BroadcastChannel('tallyhop');
  channel.onmessage = stop;
  channel.postMessage('opened');
}
