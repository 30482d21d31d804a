import { StreamLanguage } from "@codemirror/language";
import { simpleMode } from "@codemirror/legacy-modes/mode/simple-mode";

/** Tells the three columns of "00000010  4a 46 49 46 00 01 01 00  JFIF...." apart. */
export const hexDumpLanguage = StreamLanguage.define(
  simpleMode({ start: [{ sol: true, regex: /(\w+)( (?: \w\w)+ +)(.*)/, token: ["comment", "", "keyword"] }] }),
);
