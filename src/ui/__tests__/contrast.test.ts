import { hues, palette } from '../tokens';

// WCAG 2's relative luminance and contrast ratio.
function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const lights = pair.map((colour) => luminance(colour) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ...['page', 'card', 'water'].map((name) => [name, palette[name]]),
  ...Object.entries(hues).map(([name, { tint }]) => [`${name} tint`, tint]),
])('both inks can be read on the %s', (_, ground) => {
  expect(contrast(palette.ink, ground)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(palette.softInk, ground)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.keys(hues))('ink can be read on the %s face', (hue) => {
  expect(contrast(palette.ink, hues[hue].face)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['outline', palette.card],
  ['outline', palette.page],
  ['alarm', palette.card],
  ['alarm', hues.coral.tint],
])('the %s mark stands out on %s', (mark, ground) => {
  expect(contrast(palette[mark], ground)).toBeGreaterThanOrEqual(3);
});
