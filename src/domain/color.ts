type Rgb = [number, number, number];

function parseHexColor(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** WCAG relative luminance. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  const linearize = (channel: number) =>
    channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

export function calculateContrast(first: string, second: string): number {
  const ratio = (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `ratio` is the share of `second`, from 0 to 1. Both colours are `#rrggbb`. */
export function mixColors(first: string, second: string, ratio: number): string {
  const secondChannels = parseHexColor(second);
  const channels = parseHexColor(first).map((channel, index) =>
    Math.round(channel * (1 - ratio) + (secondChannels[index] ?? 0) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Moves `color` towards `base` until `textColor` is readable on it. */
export function ensureContrast(color: string, base: string, textColor: string): string {
  const candidates = [0.2, 0.35, 0.5, 0.6, 0.7, 0.8].map((ratio) => mixColors(color, base, ratio));
  return candidates.find((candidate) => calculateContrast(candidate, textColor) >= 6) ?? base;
}
