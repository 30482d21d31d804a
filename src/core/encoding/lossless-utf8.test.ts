import fc from "fast-check";
import {
  decodeByteString,
  decodeLosslessUtf8,
  encodeByteString,
  encodeLosslessUtf8,
  toDisplayText,
} from "./lossless-utf8";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const mixedBytes = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 4 }), fc.string({ unit: "binary", maxLength: 2 }).map(Buffer.from)))
  .map((parts) => Buffer.concat(parts));

test("any bytes survive decoding and encoding", () => {
  fc.assert(
    fc.property(mixedBytes, (bytes) => {
      expect(encodeLosslessUtf8(decodeLosslessUtf8(bytes))).toEqual(bytes);
    }),
    PROPERTY_OPTIONS,
  );
});

test("any byte string survives decoding and encoding", () => {
  fc.assert(
    fc.property(
      mixedBytes.map((bytes) => bytes.toString("latin1")),
      (byteString) => {
        expect(encodeByteString(decodeByteString(byteString))).toBe(byteString);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("decodes valid sequences next to an invalid byte", () => {
  expect(decodeLosslessUtf8(Buffer.concat([Buffer.from("メニュー💩"), Buffer.from([0xe9])]))).toBe("メニュー💩\udce9");
});

test("keeps a byte order mark", () => {
  expect(decodeLosslessUtf8(Buffer.from("\ufeffa"))).toBe("\ufeffa");
});

test.each([
  ["an escaped byte", "caf\udce9", "caf\ufffd"],
  ["a line break", "a\nb", "a\ufffdb"],
  ["a right-to-left override", "a\u202egpj.php", "a\ufffdgpj.php"],
])("replaces %s for display", (_description, text, expected) => {
  expect(toDisplayText(text)).toBe(expected);
});

test("displays a surrogate pair unchanged", () => {
  expect(toDisplayText("💩")).toBe("💩");
});
