import { nicknameKey } from '../input';

// Common in schools, and rare as surnames. A few in a list show which way round all of it is.
const COMMON = `
  aaliyah aarav abdullah abigail ada adam aiden aisha albie alex alfie alice amara amelia amina amir
  amy ana ananya anna aoife archie aria arjun arlo arthur aryan ava bella ben benjamin bonnie caleb
  callum camila carlos charlie charlotte chloe cian daisy daniel david diego dylan edward eleanor
  elena eli elijah eliza elizabeth ella ellie elsie emilia emily emma erin esme ethan eva evelyn evie
  ezra fatima felix finley finn florence freddie freya gabriel grace hamza hannah harriet harry
  holly hugo ibrahim imogen isaac isabel isabella isabelle isla ivy jack jacob jake jakub jayden
  jessica joe jose joshua juan jude julia kai katie laura layla lea leah lena leo lia liam
  lily lola lottie luca lucas lucia lucy luis luke luna maisie maria mary maryam mateo matilda matthew
  max maya megan mia michael mila millie mohammed molly muhammad nathan niamh noah nora oliver olivia
  ollie omar orla oscar penelope phoebe poppy priya reggie reuben rohan rory rosie ruby sam samuel
  sara sarah scarlett sebastian sienna sofia sophia sophie teddy theo theodore toby tom tommy violet
  william willow yusuf zachary zainab zara zoe zofia`;

export type FirstNameTest = (text: string | undefined) => boolean;

/** Tells whether text starts with a common first name, or with one that the class has. */
export function firstNameTest(taken: readonly string[]): FirstNameTest {
  const firstWord = (text: string) =>
    nicknameKey(text).normalize('NFD').replace(/\p{M}/gu, '').split(/[ ,-]/)[0];
  const known = new Set([...COMMON.trim().split(/\s+/), ...taken.map(firstWord)]);
  return (text = '') => known.has(firstWord(text));
}
