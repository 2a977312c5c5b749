import { takeChoices, unsentAfter, withChoices } from '../choices';
import { newProfile } from '../profile';
import { LIA } from './device';

const alone = newProfile(LIA, 'request');
const enrolled = { ...alone, enrolment: { pupilId: 'lia' } };
const server = { avatarId: 'owl', outfitId: null, startSkill: 'times-8' };

test("the server's choices replace all but those on their way to it", () => {
  const profile = withChoices(enrolled, { outfitId: 'cap' });
  expect({ ...profile, ...takeChoices(profile, server) }).toMatchObject({
    ...server,
    outfitId: 'cap',
    unsent: ['outfitId'],
  });
});

test('a choice that changes again while it is being sent stays to be sent', () => {
  const sent = { outfitId: 'cap', startSkill: 'doubles' };
  const profile = withChoices(withChoices(enrolled, sent), { outfitId: null, avatarId: 'cat' });
  expect(unsentAfter(profile, sent)).toEqual(['avatarId', 'outfitId']);
});

test("a profile that enrols keeps its hat, and takes the teacher's starting point", () => {
  const profile = withChoices(alone, { outfitId: 'cap', startSkill: 'doubles' });
  expect(profile.unsent).toEqual([]);
  expect(takeChoices(profile, server)).toEqual({
    avatarId: 'owl',
    startSkill: 'times-8',
    unsent: ['outfitId'],
  });
});
