import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AVATAR_IDS, BADGE_IDS, LEVELS, OPERATIONS, OUTFIT_IDS, RANKS } from '@/core';
import {
  Avatar,
  BadgePicture,
  Friend,
  Frog,
  FrogOnPad,
  Icon,
  LilyPad,
  OperationSign,
  Picture,
  Pond,
  PondScenery,
  RankPicture,
  Reeds,
} from '..';
import glyphs from '../../../../assets/fonts/icons.json';
import { PICTURES } from '../pictures';
import { Glyph } from '../Glyph';

const mockParsed = jest.fn();

jest.mock('react-native-svg', () => {
  const svg = jest.requireActual('react-native-svg');
  const parse = (markup) => {
    mockParsed(markup);
    return svg.parse(markup);
  };
  return { __esModule: true, ...svg, parse };
});
jest.mock('expo-font', () => ({ isLoaded: () => true }));

const MOODS = ['happy', 'cheering', 'thinking', 'asleep', 'waving'];
const NATIVE_TAGS = ['svg', 'g', 'path', 'circle', 'ellipse', 'rect'];

const each = (Art, prop, values, rest) =>
  values.map((value) => <Art key={value} size={60} {...{ [prop]: value }} {...rest} />);

const SETS = {
  avatars: each(Avatar, 'id', AVATAR_IDS),
  badges: each(BadgePicture, 'id', BADGE_IDS),
  'locked badges': each(BadgePicture, 'id', BADGE_IDS, { locked: true }),
  ranks: each(RankPicture, 'rank', RANKS),
  pictures: each(Picture, 'name', Object.keys(PICTURES)),
  signs: each(OperationSign, 'operation', OPERATIONS),
  frogs: each(Frog, 'mood', MOODS),
  'frogs on pads': each(FrogOnPad, 'mood', MOODS),
  'dressed frogs': MOODS.flatMap((mood) => each(Frog, 'outfit', OUTFIT_IDS, { mood, rival: true })),
  friends: each(Friend, 'level', LEVELS),
  stretches: each(PondScenery, 'level', LEVELS),
  scenery: [
    <Pond key="pond" />,
    <LilyPad key="pad" width={30} />,
    <Reeds key="reeds" width={30} />,
  ],
};

const flatten = (node) => [node, ...(node.children ?? []).flatMap(flatten)];
const nativeViews = (element) => flatten(render(element).toJSON());
const shapes = (element) =>
  nativeViews(element).filter(({ type }) => /^RNSVG(Path|Circle|Ellipse|Rect)$/.test(type));

const expectHidden = ({ props }) => expect(props['aria-hidden']).toBe(true);

describe.each(Object.entries(SETS))('%s', (_, elements) => {
  test('use only what the phone can draw', () => {
    // The library drops an unknown tag without a word, and only logs a bad colour or transform.
    const logs = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
    elements.forEach((element) => expect(shapes(element)).not.toHaveLength(0));
    const tags = new Set(mockParsed.mock.calls.flatMap(([markup]) => markup.match(/(?<=<)\w+/g)));
    expect(NATIVE_TAGS).toEqual(expect.arrayContaining([...tags]));
    logs.forEach((log) => expect(log).not.toHaveBeenCalled());
  });

  test('all differ in shape', () => {
    const outlines = elements.map((element) =>
      shapes(element)
        .map(({ props }) => props.d)
        .join(),
    );
    expect(new Set(outlines).size).toBe(elements.length);
  });

  test('are hidden from screen readers', () => {
    elements.forEach((element) => expectHidden(nativeViews(element)[0]));
  });
});

test('a locked badge has only pale greys', () => {
  for (const { props } of SETS['locked badges'].flatMap(shapes)) {
    expect((props.fill.payload >>> 0).toString(16)).toMatch(/^ff([89a-e].)\1\1$/);
  }
});

test('a picture is parsed once, however often and at whatever size it is shown', () => {
  const before = mockParsed.mock.calls.length;
  render(<LilyPad width={30} pale />);
  render(<LilyPad width={90} pale />);
  expect(mockParsed).toHaveBeenCalledTimes(before + 1);
});

test('the frog keeps its proportions', () => {
  expect(nativeViews(<Frog size={240} />)[1].props).toMatchObject({ width: 240, height: 224 });
});

test('a hat rises above the frog, and moves nothing around it', () => {
  const { style } = nativeViews(<Frog size={240} outfit="wizard" />)[0].props;
  const { height, marginTop } = StyleSheet.flatten(style);
  expect(height + marginTop).toBe(224);
});

test('an icon is its glyph in the icon font, hidden from screen readers', () => {
  const [text] = nativeViews(<Icon name="play" size={20} />);
  expect(text.children).toEqual([String.fromCodePoint(glyphs.play)]);
  expect(text.props.style).toContainEqual(
    expect.objectContaining({ fontFamily: Object.keys(Glyph.font)[0] }),
  );
  expectHidden(text);
});
