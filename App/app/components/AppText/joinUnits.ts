const NO_BREAK_SPACE = '\u00A0';
const NUMBER_AND_UNIT = /(\d) (°C|%|(?:g|lx|s|min|h|d|m|km)\b)/g;

/** Prevents a line break between a number and its unit. */
export function joinUnits(text: string): string {
  return text.replace(NUMBER_AND_UNIT, `$1${NO_BREAK_SPACE}$2`);
}
