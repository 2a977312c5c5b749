/** A browser's Back leaves the page, which an app can't take over. */
export function useSystemBack(_onBack: () => void): void {}
