const FLOAT32_DIGIT_COUNT = 7;

/** Returns undefined, which JSON cannot express, when `text` is invalid. */
export function parseJson(
  text: string,
  reviver?: (key: string, value: unknown) => unknown,
): unknown {
  try {
    return JSON.parse(text, reviver);
  } catch {
    return undefined;
  }
}

/** Firmware stores 32-bit floats, so 9.2 can arrive as 9.199999809265137. */
export function removeFloatNoise(value: number): number {
  if (Number.isInteger(value)) return value;
  return Number(value.toPrecision(FLOAT32_DIGIT_COUNT));
}
