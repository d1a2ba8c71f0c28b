import { PALETTES, TONES } from '@/constants/theme';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: string[]): number {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))(
  'all %s text reaches the WCAG contrast of 4.5',
  (_, palette) => {
    const { page, card, chip, text, tints } = palette;
    const pairs = [
      ...TONES.flatMap((tone) =>
        [page, card, chip, tints[tone], palette.onFill].map((ground) => [palette[tone], ground]),
      ),
      ...[page, card, chip, palette.hit, ...Object.values(tints)].map((ground) => [text, ground]),
      ...[palette.headerTop, palette.headerBottom].map((ground) => [palette.onHeader, ground]),
      ...[palette.currentHit, palette.paleChip].map((ground) => [palette.black, ground]),
      [palette.grey, tints.blue],
    ];

    expect(pairs.filter((pair) => !(contrast(...pair) >= 4.5))).toEqual([]);
  },
);
