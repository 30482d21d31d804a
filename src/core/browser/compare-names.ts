const ZERO_CODE = 0x30;
const NINE_CODE = 0x39;
const FIRST_ACCENT_CODE = 0x0300;
const LAST_ACCENT_CODE = 0x036f;

/** The results of `foldCode` for each UTF-16 code unit, or 0 before its first call. */
const foldedCodes = new Uint16Array(0x10000);

/** Returns the code of the lowercase letter, without its accents if it is Latin. */
function foldCode(code: number): number {
  const letter = String.fromCharCode(code).toLowerCase();
  const baseCode = letter.normalize("NFD").charCodeAt(0);
  foldedCodes[code] = baseCode < FIRST_ACCENT_CODE ? baseCode : letter.charCodeAt(0);
  return foldedCodes[code];
}

/** Returns the code at `index`, or 0 beyond the end, so that a name precedes the names that extend it. */
function getFoldedCode(name: string, index: number): number {
  if (index >= name.length) return 0;
  const code = name.charCodeAt(index);
  return foldedCodes[code] || foldCode(code);
}

function readNumber(name: string, startIndex: number): { value: number; endIndex: number } {
  let value = 0;
  let endIndex = startIndex;
  for (; endIndex < name.length; endIndex += 1) {
    const code = name.charCodeAt(endIndex);
    if (code < ZERO_CODE || code > NINE_CODE) break;
    value = value * 10 + code - ZERO_CODE;
  }
  return { value, endIndex };
}

/**
 * Orders names without regard to letter case and accents, and numbers by value: "v2" precedes "V10". It reads no
 * further than the first difference. Intl.Collator, or a sort key for each name, is too slow for a large listing.
 * The range checks are inline because Hermes has no JIT that would inline a function.
 */
export function compareNames(first: string, second: string): number {
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstCode = getFoldedCode(first, firstIndex);
    const secondCode = getFoldedCode(second, secondIndex);
    if (firstCode <= NINE_CODE && secondCode <= NINE_CODE && firstCode >= ZERO_CODE && secondCode >= ZERO_CODE) {
      const firstNumber = readNumber(first, firstIndex);
      const secondNumber = readNumber(second, secondIndex);
      if (firstNumber.value !== secondNumber.value) return firstNumber.value - secondNumber.value;
      firstIndex = firstNumber.endIndex;
      secondIndex = secondNumber.endIndex;
    } else if (firstCode === secondCode) {
      firstIndex += 1;
      secondIndex += 1;
    } else if (firstCode >= FIRST_ACCENT_CODE && firstCode <= LAST_ACCENT_CODE) {
      firstIndex += 1;
    } else if (secondCode >= FIRST_ACCENT_CODE && secondCode <= LAST_ACCENT_CODE) {
      secondIndex += 1;
    } else {
      return firstCode - secondCode;
    }
  }
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
