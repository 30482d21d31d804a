const ZERO_CODE = 0x30;
const NINE_CODE = 0x39;
const FIRST_ACCENT_CODE = 0x0300;
const LAST_ACCENT_CODE = 0x036f;

/** Caches `getFoldedCode` for each UTF-16 code unit. */
const foldedCodes = new Uint16Array(0x10000);

/** Returns the code of the lowercase letter, without its accents if it is Latin. */
function getFoldedCode(code: number): number {
  if (foldedCodes[code] === 0) {
    const letter = String.fromCharCode(code).toLowerCase();
    const baseCode = letter.normalize("NFD").charCodeAt(0);
    foldedCodes[code] = baseCode < FIRST_ACCENT_CODE ? baseCode : letter.charCodeAt(0);
  }
  return foldedCodes[code];
}

/** Returns 0 beyond the end, so that a name precedes the names that extend it. */
function getCode(name: string, index: number): number {
  return index < name.length ? name.charCodeAt(index) : 0;
}

function isDigit(code: number): boolean {
  return code >= ZERO_CODE && code <= NINE_CODE;
}

function isCombiningAccent(code: number): boolean {
  return code >= FIRST_ACCENT_CODE && code <= LAST_ACCENT_CODE;
}

function readNumber(name: string, startIndex: number): { value: number; endIndex: number } {
  let value = 0;
  let endIndex = startIndex;
  for (; isDigit(getCode(name, endIndex)); endIndex += 1) value = value * 10 + name.charCodeAt(endIndex) - ZERO_CODE;
  return { value, endIndex };
}

/**
 * Orders names without regard to letter case and accents, and numbers by value: "v2" precedes "V10". It reads no
 * further than the first difference. Intl.Collator, or a sort key for each name, is too slow for a large listing.
 */
export function compareNames(first: string, second: string): number {
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstCode = getCode(first, firstIndex);
    const secondCode = getCode(second, secondIndex);
    if (isDigit(firstCode) && isDigit(secondCode)) {
      const firstNumber = readNumber(first, firstIndex);
      const secondNumber = readNumber(second, secondIndex);
      if (firstNumber.value !== secondNumber.value) return firstNumber.value - secondNumber.value;
      firstIndex = firstNumber.endIndex;
      secondIndex = secondNumber.endIndex;
    } else if (firstCode === secondCode || getFoldedCode(firstCode) === getFoldedCode(secondCode)) {
      firstIndex += 1;
      secondIndex += 1;
    } else if (isCombiningAccent(firstCode)) {
      firstIndex += 1;
    } else if (isCombiningAccent(secondCode)) {
      secondIndex += 1;
    } else {
      return getFoldedCode(firstCode) - getFoldedCode(secondCode);
    }
  }
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
