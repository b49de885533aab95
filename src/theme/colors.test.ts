import { darkColors, lightColors, statusColors } from './colors';

/** WCAG 2.2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textOnPage = ['text', 'muted', 'accent', 'gain', 'loss', 'warning'].flatMap((tone) => [
  [tone, 'background'],
  [tone, 'surface'],
]);
const textOnTints = Object.values(statusColors).flatMap(({ tone, fill }) =>
  [...new Set([tone, 'text', 'muted', 'accent'])].map((textTone) => [textTone, fill]),
);
const textOnControls = [
  ['onAccent', 'accent'],
  ['onAccent', 'loss'],
  ['background', 'text'],
  ['text', 'line'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each([...textOnPage, ...textOnTints, ...textOnControls])(
    '%s on %s has a contrast of at least 4.5',
    (tone, fill) => {
      expect(getContrastRatio(colors[tone], colors[fill])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
