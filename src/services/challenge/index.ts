export * from './client';
export * from './progressFeed';
export * from './presence';
