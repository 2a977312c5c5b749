/** The ways to work a question out, each with its heading in a child's words. */
export type StrategyKind =
  /** "Zero changes nothing": 7 + 0 = 7, 7 − 0 = 7 */
  | 'noChange'
  /** "Just one more": 6 + 0 = 6, so 6 + 1 = 7 */
  | 'oneMore'
  /** "Start big, count on": 2 + 6 = 6 + 1 + 1 = 8 */
  | 'countOn'
  /** "Make ten first": 8 + 7 = 8 + 2 + 5 = 15 */
  | 'makeTen'
  /** "Use a double": 25 + 26 = 25 + 25 + 1 = 51, 2 × 7 = 7 + 7 = 14 */
  | 'double'
  /** "Count in twos": 3 + 3 = 2 + 2 + 2 = 6 */
  | 'countTwos'
  /** "Two fives, then the rest": 7 + 7 = 5 + 5 + 2 + 2 = 14 */
  | 'twoFives'
  /** "Fill up the ten": 7 + 1 + 1 + 1 = 10, so 7 + 3 = 10 */
  | 'fillTen'
  /** "Look at the ones": 3 + 4 = 7, so 13 + 4 = 17 */
  | 'useOnes'
  /** "Nothing is left": 7 − 7 = 0 */
  | 'takeAll'
  /** "Just one less": 6 − 0 = 6, so 6 − 1 = 5 */
  | 'oneLess'
  /** "Count back": 8 − 2 = 8 − 1 − 1 = 6 */
  | 'countBack'
  /** "Count up the gap": 37 + 3 + 2 = 42, so 42 − 37 = 5 */
  | 'countUp'
  /** "Hop back to a ten": 12 − 5 = 12 − 2 − 3 = 7 */
  | 'backToTen'
  /** "Hop past the hundred": 680 + 70 = 680 + 20 + 50 = 750 */
  | 'crossHundred'
  /** "Use an easier fact": 3 + 4 = 7, so 30 + 40 = 70 */
  | 'easierFact'
  /** "Round it, then fix it": 63 − 28 = 63 − 30 + 2 = 35 */
  | 'roundAndAdjust'
  /** "Split it into parts": 47 × 6 = 40 × 6 + 7 × 6 = 240 + 42 = 282 */
  | 'partition'
  /** "Times 0 is always 0": 7 × 0 = 0 */
  | 'timesZero'
  /** "It stays the same": 7 × 1 = 7, 7 ÷ 1 = 7 */
  | 'byOne'
  /** "Ones become tens": 7 × 1 = 7, so 7 × 10 = 70 */
  | 'timesTen'
  /** "Add equal groups": 3 × 7 = 7 + 7 + 7 = 21 */
  | 'addGroups'
  /** "Double, double again": 4 × 7 = 2 × 7 + 2 × 7 = 14 + 14 = 28 */
  | 'doubleTwice'
  /** "Half of ten times": 5 × 8 = 10 × 8 ÷ 2 = 80 ÷ 2 = 40 */
  | 'halfOfTen'
  /** "Start from five times": 7 × 8 = 5 × 8 + 2 × 8 = 40 + 16 = 56 */
  | 'fromFive'
  /** "Start from ten times": 9 × 7 = 10 × 7 − 7 = 70 − 7 = 63, and the 11s and 12s */
  | 'fromTen'
  /** "Nothing to share": 0 ÷ 7 = 0 */
  | 'shareNothing'
  /** "It fits just once": 7 ÷ 7 = 1 */
  | 'oneGroup'
  /** "Count the groups": 2 + 2 + 2 = 6, so 6 ÷ 2 = 3 */
  | 'countGroups'
  /** "Use a times fact": 8 × 7 = 56, so 56 ÷ 7 = 8 */
  | 'useTimes'
  /** "Guess, then check": 50 × 8 + 4 × 8 = 432, so 432 ÷ 54 = 8 */
  | 'estimate'
  /** "Share it in chunks": 344 ÷ 8 = 320 ÷ 8 + 24 ÷ 8 = 40 + 3 = 43 */
  | 'chunk';
