import { CALL_GROUPS, callAt, callPath } from '../callGroups';

test('every call is found again from what follows its function in the address', () => {
  for (const [name, group] of Object.entries(CALL_GROUPS)) {
    expect(callAt(group, callPath(name).slice(group.length) || '/')).toBe(name);
  }
});

test('joinClass is a function of that name', () => {
  expect(callPath('joinClass')).toBe('joinClass');
});

test.each(['/', '/sendInvite', '/constructor', '/nothing'])('adults serves no %s', (path) => {
  expect(callAt('adults', path)).toBeNull();
});
