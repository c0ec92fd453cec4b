import type { ColorToken, Theme } from './themes';

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns `#RRGGBB` as `#RRGGBBAA`, with an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the opaque color that results from drawing `overlay` on `base` at the given opacity. */
export function mixColors(base: string, overlay: string, opacity: number): string {
  const overlayChannels = parseChannels(overlay);
  const mixed = parseChannels(base).map(
    (value, index) => value + ((overlayChannels[index] ?? 0) - value) * opacity,
  );
  return `#${mixed.map(formatChannel).join('')}`;
}

/** Returns the ground of a selected or highlighted element. A light theme tints white, because its background would dull the hue. */
export function getHighlightColor({ colors, fills, isDark }: Theme, color: ColorToken): string {
  return isDark
    ? mixColors(colors.background, fills[color], 0.16)
    : mixColors(colors.surface, fills[color], 0.1);
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(hexColor => {
    const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map(value =>
      value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}
