/** A phone runs one copy of the app, so no other can take over its storage. */
export function whenOpenedElsewhere(_stop: () => void): void {}

/** A phone gives no warning before it ends an app. */
export function whenClosing(_save: () => void): void {}
