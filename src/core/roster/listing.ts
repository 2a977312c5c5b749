import type { Name } from './names';

/** One thing found in a list: a child's name, or why it is not taken as one. */
export interface Listing {
  line: number;
  text: string;
  found: Name | 'heading' | 'notAName' | 'oneOrTwo';
}
