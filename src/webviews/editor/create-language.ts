import { Language } from "@codemirror/language";
import { type Input, Parser, type PartialParse, type TreeFragment } from "@lezer/common";
import type { LanguageName } from "@/core/editor/languages";
import { ESCAPED_BYTE } from "@/core/encoding/lossless-utf8";
import { LANGUAGE_FACTORIES } from "./language-support";

function maskEscapedBytes(text: string): string {
  return text.split(ESCAPED_BYTE).join("\ufffd");
}

/** A Lezer grammar matches no lone surrogate, so one Latin-1 letter in a comment would end the highlighting. */
class MaskingParser extends Parser {
  constructor(private readonly parser: Parser) {
    super();
  }

  createParse(input: Input, fragments: TreeFragment[], ranges: { from: number; to: number }[]): PartialParse {
    const maskedInput: Input = {
      length: input.length,
      lineChunks: input.lineChunks,
      chunk: (from) => maskEscapedBytes(input.chunk(from)),
      read: (from, to) => maskEscapedBytes(input.read(from, to)),
    };
    return this.parser.createParse(maskedInput, fragments, ranges);
  }
}

export function createLanguage(name: LanguageName, fileText: string): Language {
  const language = LANGUAGE_FACTORIES[name]();
  return ESCAPED_BYTE.test(fileText) ? new Language(language.data, new MaskingParser(language.parser)) : language;
}
