// A phone's releases come from its store. See index.web.ts.

export function keepForOffline(): void {}

export async function takeNewRelease(_stillResting: () => boolean): Promise<void> {}
