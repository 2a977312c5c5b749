export const SAMPLE_TEACHER = 'Sample teacher';
export const SAMPLE_PARENT = 'Sample parent';

/** The Auth emulator takes plain claims in place of a signed Google token. One name is one account. */
export function testIdToken(name: string): string {
  return JSON.stringify({ sub: name.trim().toLowerCase(), name: name.trim() });
}
