import { describe, expect, it } from 'vitest';

import { themes } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(themes))('the %s theme', (_, colors) => {
  const accents = Object.keys(colors.wash);

  it.each(['text', ...accents])('keeps %s readable on every ground', (ink) => {
    for (const ground of [colors.page, colors.card, colors.inset, ...Object.values(colors.wash)]) {
      expect(contrast(colors[ink], ground), ground).toBeGreaterThanOrEqual(4.8);
    }
  });

  it.each(accents)('keeps words readable on filled %s', (accent) => {
    expect(contrast(colors.onAccent, colors[accent])).toBeGreaterThanOrEqual(4.8);
  });

  it("keeps a field's edge visible", () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
  });
});
