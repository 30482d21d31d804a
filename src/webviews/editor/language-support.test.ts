import { classHighlighter, highlightTree } from "@lezer/highlight";
import { createLanguage } from "./create-language";
import { detectIndentUnit } from "./indentation";
import { LANGUAGE_FACTORIES } from "./language-support";

function getTokenClasses(language, text) {
  const classesByToken = {};
  highlightTree(createLanguage(language, text).parser.parse(text), classHighlighter, (from, to, classes) => {
    classesByToken[text.slice(from, to).trim()] = classes;
  });
  return classesByToken;
}

test("highlights tokens in each of at least 40 languages", () => {
  const sample = '# note\n+ name = "text"; 42\n<a href="x">{{ value }}</a>\n';
  const languages = Object.keys(LANGUAGE_FACTORIES);

  const highlightedLanguages = languages.filter((name) => Object.keys(getTokenClasses(name, sample)).length > 0);

  expect(highlightedLanguages).toEqual(languages);
  expect(languages.length).toBeGreaterThanOrEqual(40);
});

test("a glob in an nginx include does not start a comment", () => {
  expect(getTokenClasses("Nginx", "include /etc/nginx/conf.d/*.conf;\nlisten 443;")).toMatchObject({
    listen: "tok-keyword",
    443: "tok-number",
  });
});

test("a byte that is not UTF-8 does not end the highlighting", () => {
  expect(getTokenClasses("PHP", "<?php /* caf\udce9 */ return 1;")).toMatchObject({ return: "tok-keyword" });
});

test.each([
  ["/*\n * Comment\n */\nif (a) {\n    b();\n}", "PHP", "    "],
  ["a {\n\tb;\n}", "Nginx", "\t"],
  ["", "YAML", "  "],
  ["A = b \\\n  c", "Makefile", "\t"],
])("the indentation step of %j in %s is %j", (text, language, expectedUnit) => {
  expect(detectIndentUnit(text, language)).toBe(expectedUnit);
});
