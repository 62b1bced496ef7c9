import { DARK_THEME, LIGHT_THEME } from './theme';

function calculateLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map((byte) =>
    byte <= 10 ? byte / 3294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('text in the %s theme meets WCAG AA', (_name, theme) => {
  const tones = Object.values(theme.tones);
  const textColors = [theme.text, theme.secondaryText, ...tones.map((tone) => tone.text)];
  const colorPairs = [
    ...textColors.flatMap((text) =>
      [theme.background, theme.surface, theme.fill].map((background) => [text, background]),
    ),
    ...tones.map((tone) => [tone.text, tone.fill]),
    [theme.onPrimary, theme.primary],
    [theme.onInvitation, theme.invitation],
  ];

  expect(colorPairs.filter((colors) => calculateContrast(colors) < 4.5)).toEqual([]);
});
