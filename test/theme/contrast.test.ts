import Color from 'color';
import {
  DARK_COLORS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_TONES,
} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getContrastRatio(foreground, background) {
  return Color(foreground).contrast(Color(background));
}

function blendTint(tint, surface) {
  return Color(surface).mix(Color(tint).alpha(1), Color(tint).alpha());
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TONES],
  ['dark', DARK_COLORS, DARK_TONES],
])('the %s theme', (_name, colors, tones) => {
  describe.each(['page', 'card'])('on a %s', surfaceName => {
    const surface = colors[surfaceName];

    test.each(['text', 'mutedText', 'primary'])('%s is readable', name => {
      expect(getContrastRatio(colors[name], surface)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test.each(Object.entries(tones))(
      '%s text is readable',
      (_tone, { text }) => {
        expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test.each(Object.entries(tones))(
      '%s text is readable on its tint',
      (_tone, { text, tint }) => {
        expect(
          getContrastRatio(text, blendTint(tint, surface)),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test('a field border is visible', () => {
      expect(
        getContrastRatio(colors.controlBorder, surface),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  });

  test.each([
    ['a primary button', colors.onPrimary, colors.primary],
    ['the SOS button', colors.white, colors.sos],
    ['the welcome page', colors.white, colors.brand],
    ['a toast', colors.white, colors.brandDeep],
    ['a count badge', colors.white, tones.danger.accent],
  ])('text on %s is readable', (_surface, text, fill) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
