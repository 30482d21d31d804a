// Tokenizers for configuration files. CodeMirror has none for Apache or Make, and its nginx mode reads the "/*" of
// "include sites-enabled/*;" as the start of a comment.
import { type Rule, simpleMode } from "@codemirror/legacy-modes/mode/simple-mode";

const COMMENT: Rule = { regex: /#.*/, token: "comment" };
const VARIABLE: Rule = { regex: /[$%]\{[^}]*\}|\$\([^)]*\)|\$\w+/, token: "variableName" };

const VALUE_RULES: Rule[] = [
  COMMENT,
  VARIABLE,
  { regex: /"(?:[^"\\]|\\.)*"?|'[^']*'?/, token: "string" },
  // https://example.com or /var/www
  { regex: /(?:\w+:)?\/[^\s;>]*/, token: "string" },
  // 443, 32m or 127.0.0.1:3000
  { regex: /\d[\d.:/]*[a-z]{0,3}(?![\w-])/i, token: "number" },
  { regex: /(?:on|off|true|false|yes|no)(?![\w.-])/i, token: "bool" },
  { regex: /[\w.#-]+/, token: null },
];

export const nginxMode = simpleMode({
  start: [
    COMMENT,
    { regex: /\}/, dedent: true },
    { regex: /[\w-]+(?![^\s;{])/, token: "keyword", next: "arguments" },
    { regex: /(?=\S)/, next: "arguments" },
  ],
  arguments: [{ regex: /;/, next: "start" }, { regex: /\{/, indent: true, next: "start" }, ...VALUE_RULES],
  languageData: { commentTokens: { line: "#" }, indentOnInput: /^\s*\}$/ },
});

/** One directive on each line, as in Apache's files and sshd_config. */
export const directiveMode = simpleMode({
  start: [
    { sol: true, regex: /\s*;.*/, token: "comment" },
    { sol: true, regex: /\s*(?:<\/?\w+|\[[^\]]*\])/, token: "typeName" },
    { regex: />\s*$/, token: "typeName" },
    { sol: true, regex: /\s*[a-z][\w.-]*/i, token: "keyword" },
    ...VALUE_RULES,
  ],
  languageData: { commentTokens: { line: "#" } },
});

/** "key=value" lines under optional "[section]" lines: INI, dotenv and systemd units. */
export const keyValueMode = simpleMode({
  start: [
    { sol: true, regex: /\s*;.*/, token: "comment" },
    { sol: true, regex: /\s*\[[^\]]*\]/, token: "typeName" },
    { sol: true, regex: /\s*\w[\w .[\]-]*(?==)/, token: "keyword" },
    ...VALUE_RULES,
  ],
});

export const makefileMode = simpleMode({
  start: [
    { sol: true, regex: /\w+(?=\s*[:?+]?=)/, token: "keyword" },
    { sol: true, regex: /[^\s#:][^#:=]*(?=:)/, token: "typeName" },
    ...VALUE_RULES,
  ],
  languageData: { commentTokens: { line: "#" } },
});
