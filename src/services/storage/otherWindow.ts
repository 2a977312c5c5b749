/** A phone runs one copy of the app, so no other can take over its storage. */
export function whenOpenedElsewhere(_stop: () => void): void {}
