// A browser would download the reader and its CSV library before the first screen. So the app
// reaches `readRoster` only through import('@/core/roster/read').
export * from './check';
