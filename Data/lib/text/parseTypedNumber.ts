type TypedNumber =
  /** `value` is undefined for blank text. */
  | { isValid: true; value: number | undefined }
  | { isValid: false; message: string };

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const THOUSANDS_PATTERN = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a number as people type it: "2,5", "−18", " 10 000 ". "1,000" is
 * ambiguous only if one thousand is within `maxValue`.
 */
export function parseTypedNumber(text: string, maxValue: number): TypedNumber {
  const signedText = text.trim().replace(/^[-−–—]\s*/, '-');
  if (signedText === '') return { isValid: true, value: undefined };

  const compactText = SPACE_GROUPED_PATTERN.test(signedText)
    ? signedText.replace(/\s/g, '')
    : signedText;
  if (!DECIMAL_PATTERN.test(compactText)) {
    return { isValid: false, message: 'enter a number, like 8 or 2.5' };
  }

  const value = Number(compactText.replace(',', '.'));
  const groupedValue = Number(compactText.replace(/[.,]/, ''));
  if (THOUSANDS_PATTERN.test(compactText) && groupedValue <= maxValue) {
    return {
      isValid: false,
      message: `${compactText} could mean ${groupedValue} or ${value}: type one of these`,
    };
  }
  // Adding 0 turns −0 into 0.
  return { isValid: true, value: value + 0 };
}
