import { history, redo, undo } from "@codemirror/commands";
import fc from "fast-check";
import { applyTextEdit } from "@/core/editor/text-edit";
import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { createFileState, getFileEdit, getFormatSummary } from "./file-format";

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 1000 };
const BYTE_ORDER_MARK = Buffer.from([0xef, 0xbb, 0xbf]);

/** Connects an editor state to the app's copy of the text as the page does, through JSON messages. */
function openFile(bytes) {
  const sendThroughBridge = (message) => JSON.parse(Buffer.from(JSON.stringify(message)).toString());
  let text = decodeLosslessUtf8(Buffer.from(bytes));
  const editor = {
    state: createFileState(sendThroughBridge(text), history()),
    dispatch(transaction) {
      editor.state = transaction.state;
      if (transaction.docChanged) text = applyTextEdit(text, sendThroughBridge(getFileEdit(transaction)));
    },
    applyChanges: (changes) => editor.dispatch(editor.state.update({ changes })),
    getBytes: () => Buffer.from(encodeLosslessUtf8(text)),
  };
  return editor;
}

/** A unit's `length` is the number of editor positions that it takes. */
function createTextUnit(text) {
  return { bytes: Buffer.from(text), length: text === "\r\n" ? 1 : text.length };
}

const characterArbitrary = fc.constantFrom("a", " ", "\t", "é", "日", "😀", "💩", "\ufffd", "\u2028", "\u0085");
// No lead byte among the invalid ones can be completed by a following unit.
const unitArbitrary = fc.oneof(
  characterArbitrary.map((character) => [createTextUnit(character)]),
  fc.constantFrom(["\n"], ["\r\n"], ["\r", "x"]).map((texts) => texts.map(createTextUnit)),
  fc
    .constantFrom([0x80], [0xc0], [0xff], [0xe9, 0xfe], [0xed, 0xa0, 0x80])
    .map((bytes) => bytes.map((byte) => ({ bytes: Buffer.from([byte]), length: 1 }))),
);
const fileArbitrary = fc.record({
  bom: fc.constantFrom(Buffer.alloc(0), BYTE_ORDER_MARK),
  units: fc.array(unitArbitrary, { minLength: 1, maxLength: 60, size: "max" }).map((groups) => groups.flat()),
});

function joinUnits({ bom, units }) {
  return Buffer.concat([bom, ...units.map((unit) => unit.bytes)]);
}

test("changing one character changes only that character's bytes", () => {
  const property = fc.property(fileArbitrary, fc.nat(), characterArbitrary, (file, randomIndex, character) => {
    const index = randomIndex % file.units.length;
    const from = file.units.slice(0, index).reduce((position, unit) => position + unit.length, 0);
    const editor = openFile(joinUnits(file));

    editor.applyChanges({ from, to: from + file.units[index].length, insert: character });

    expect(editor.getBytes()).toEqual(joinUnits({ ...file, units: file.units.with(index, createTextUnit(character)) }));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom("", "z", "\n", "y\nz\n")));

function applyRandomEdits(editor, edits) {
  for (const [randomPosition, deletedLength, insert] of edits) {
    const from = randomPosition % (editor.state.doc.length + 1);
    editor.applyChanges({ from, to: Math.min(from + deletedLength, editor.state.doc.length), insert });
  }
}

test("undoing all edits restores the original bytes", () => {
  const property = fc.property(fileArbitrary, editsArbitrary, (file, edits) => {
    const editor = openFile(joinUnits(file));
    applyRandomEdits(editor, edits);

    while (undo(editor));

    expect(editor.getBytes()).toEqual(joinUnits(file));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("redoing all edits restores the edited bytes", () => {
  const property = fc.property(fileArbitrary, editsArbitrary, (file, edits) => {
    const editor = openFile(joinUnits(file));
    applyRandomEdits(editor, edits);
    const editedBytes = editor.getBytes();

    while (undo(editor));
    while (redo(editor));

    expect(editor.getBytes()).toEqual(editedBytes);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a new line gets the file's most frequent ending", () => {
  const editor = openFile("a\nb\r\nc\r\nd");

  editor.applyChanges({ from: editor.state.doc.length, insert: "\ne" });

  expect(editor.getBytes().toString()).toBe("a\nb\r\nc\r\nd\r\ne");
});

test("changes on several lines keep the endings between them", () => {
  const editor = openFile("a\r\nb\nc\ra\r\n");

  editor.applyChanges([
    { from: 0, to: 1, insert: "xx" },
    { from: 6, to: 7, insert: "xx" },
  ]);

  expect(editor.getBytes().toString()).toBe("xx\r\nb\nc\rxx\r\n");
});

test.each([
  ["a", "utf8", "lf"],
  ["\xef\xbb\xbfa\r\n", "utf8Bom", "crlf"],
  ["caf\xe9\r\n\n", "other", "mixed"],
])("describes the bytes %j as %s with %s endings", (byteString, encoding, lineEndings) => {
  const editor = openFile(Buffer.from(byteString, "latin1"));

  expect(getFormatSummary(editor.state)).toEqual({ encoding, lineEndings });
});
