export * from './adult';
export * from './enrol';
export * from './followPupil';
export { useOnline } from './online';
export { backendSetup, hasBackend, provideBackend, type BackendSetup } from './setup';
export * from './sync';
export * from './useLive';
