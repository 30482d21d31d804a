import fc from "fast-check";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { createReplyParser, MAX_REPLY_BYTES, parsePassivePort, parseWorkingDirectory } from "./ftp-reply";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const lineText = fc.uint8Array({ maxLength: 20 }).map((bytes) =>
  Buffer.from(bytes)
    .toString("latin1")
    .replace(/[\r\n]/g, ""),
);
const replyLines = fc.integer({ min: 100, max: 599 }).chain((code) => {
  const middlePrefix = fc.constantFrom(`${code}-`, ` ${code} `, `${code + 1} `, `${code}0 `, "text");
  const middleLine = fc.oneof(
    fc.constant(""),
    fc.tuple(middlePrefix, lineText).map((parts) => parts.join("")),
  );
  const leadingLines = fc.tuple(lineText, fc.array(middleLine)).map(([text, lines]) => [`${code}-${text}`, ...lines]);
  return fc
    .tuple(fc.oneof(fc.constant([]), leadingLines), lineText)
    .map(([lines, text]) => [...lines, `${code} ${text}`]);
});

test("parses any replies, wherever the stream is split", () => {
  const lineEnding = fc.constantFrom("\r\n", "\n");
  fc.assert(
    fc.property(fc.array(replyLines), lineEnding, fc.integer({ min: 1, max: 40 }), (replies, ending, chunkSize) => {
      const stream = Buffer.from(
        replies
          .flat()
          .map((line) => line + ending)
          .join(""),
        "latin1",
      );
      const parser = createReplyParser();
      const parsedReplies = [];

      for (let offset = 0; offset < stream.length; offset += chunkSize) {
        parsedReplies.push(...parser.parseChunk(stream.subarray(offset, offset + chunkSize)));
      }

      const texts = replies.map((lines) => decodeLosslessUtf8(Buffer.from(lines.join("\n"), "latin1")));
      expect(parsedReplies).toEqual(texts.map((text) => ({ code: Number(text.slice(0, 3)), text })));
    }),
    PROPERTY_OPTIONS,
  );
});

test("rejects the greeting of another protocol", () => {
  expect(() => createReplyParser().parseChunk(Buffer.from("SSH-2.0-OpenSSH_9.2\r\n"))).toThrow("protocol-error");
});

test.each([
  ["one line", "a"],
  ["many lines", "a\n"],
])("rejects an endless reply of %s", (_description, filler) => {
  const reply = Buffer.concat([Buffer.from("220-"), Buffer.alloc(MAX_REPLY_BYTES, filler)]);

  expect(() => createReplyParser().parseChunk(reply)).toThrow("limit-exceeded");
});

test("the size limit applies to each reply, not to the stream", () => {
  const reply = `200 ${"a".repeat(MAX_REPLY_BYTES / 2)}\r\n`;

  expect(createReplyParser().parseChunk(Buffer.from(reply.repeat(3)))).toHaveLength(3);
});

test("parses any port in each passive format", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 65_535 }), fc.ipV4(), (port, address) => {
      const numbers = [...address.split("."), port >> 8, port & 0xff].join(",");
      for (const text of [
        `227 Passive (${numbers}).`,
        `227 =${numbers}`,
        `229 OK (|||${port}|)`,
        `229 (!!!${port}!)`,
      ]) {
        expect(parsePassivePort({ text })).toBe(port);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(["227 OK", "229 (|||0|)", "229 (|||65536|)"])("rejects the passive reply %j", (text) => {
  expect(() => parsePassivePort({ text })).toThrow("protocol-error");
});

test("parses any quoted working directory", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('"', " ", "a", "/") }), (name) => {
      expect(parseWorkingDirectory({ text: `257 "/${name.replaceAll('"', '""')}" is "current"` })).toBe(`/${name}`);
    }),
    PROPERTY_OPTIONS,
  );
});
