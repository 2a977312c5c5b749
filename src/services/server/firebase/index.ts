// Reach these only through import(), so that Firebase loads when it is first needed.
export { persistence } from './persistence';
export { createServer } from './server';
