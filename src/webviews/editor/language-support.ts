import { css } from "@codemirror/lang-css";
import { html } from "@codemirror/lang-html";
import { javascript } from "@codemirror/lang-javascript";
import { json } from "@codemirror/lang-json";
import { markdownLanguage } from "@codemirror/lang-markdown";
import { php } from "@codemirror/lang-php";
import { type Language, StreamLanguage } from "@codemirror/language";
import { c, cpp, csharp, dart, java, kotlin, scala } from "@codemirror/legacy-modes/mode/clike";
import { clojure } from "@codemirror/legacy-modes/mode/clojure";
import { cmake } from "@codemirror/legacy-modes/mode/cmake";
import { coffeeScript } from "@codemirror/legacy-modes/mode/coffeescript";
import { less, sCSS } from "@codemirror/legacy-modes/mode/css";
import { diff } from "@codemirror/legacy-modes/mode/diff";
import { dockerFile } from "@codemirror/legacy-modes/mode/dockerfile";
import { go } from "@codemirror/legacy-modes/mode/go";
import { groovy } from "@codemirror/legacy-modes/mode/groovy";
import { haskell } from "@codemirror/legacy-modes/mode/haskell";
import { jinja2 } from "@codemirror/legacy-modes/mode/jinja2";
import { lua } from "@codemirror/legacy-modes/mode/lua";
import { perl } from "@codemirror/legacy-modes/mode/perl";
import { powerShell } from "@codemirror/legacy-modes/mode/powershell";
import { protobuf } from "@codemirror/legacy-modes/mode/protobuf";
import { puppet } from "@codemirror/legacy-modes/mode/puppet";
import { python } from "@codemirror/legacy-modes/mode/python";
import { r } from "@codemirror/legacy-modes/mode/r";
import { ruby } from "@codemirror/legacy-modes/mode/ruby";
import { rust } from "@codemirror/legacy-modes/mode/rust";
import { shell } from "@codemirror/legacy-modes/mode/shell";
import { mySQL } from "@codemirror/legacy-modes/mode/sql";
import { swift } from "@codemirror/legacy-modes/mode/swift";
import { tcl } from "@codemirror/legacy-modes/mode/tcl";
import { toml } from "@codemirror/legacy-modes/mode/toml";
import { xml } from "@codemirror/legacy-modes/mode/xml";
import { yaml } from "@codemirror/legacy-modes/mode/yaml";
import type { LanguageName } from "@/core/editor/languages";
import { directiveMode, keyValueMode, makefileMode, nginxMode } from "./config-modes";

/** Only the grammars: the packages' other extensions insert text, such as closing tags, that the user did not type. */
export const LANGUAGE_FACTORIES: Record<LanguageName, () => Language> = {
  Apache: () => StreamLanguage.define(directiveMode),
  C: () => StreamLanguage.define(c),
  "C#": () => StreamLanguage.define(csharp),
  "C++": () => StreamLanguage.define(cpp),
  Clojure: () => StreamLanguage.define(clojure),
  CMake: () => StreamLanguage.define(cmake),
  CoffeeScript: () => StreamLanguage.define(coffeeScript),
  Config: () => StreamLanguage.define(directiveMode),
  CSS: () => css().language,
  Dart: () => StreamLanguage.define(dart),
  Diff: () => StreamLanguage.define(diff),
  Dockerfile: () => StreamLanguage.define(dockerFile),
  Dotenv: () => StreamLanguage.define(keyValueMode),
  Go: () => StreamLanguage.define(go),
  Groovy: () => StreamLanguage.define(groovy),
  Haskell: () => StreamLanguage.define(haskell),
  HTML: () => html().language,
  INI: () => StreamLanguage.define(keyValueMode),
  Java: () => StreamLanguage.define(java),
  JavaScript: () => javascript({ jsx: true }).language,
  Jinja: () => StreamLanguage.define(jinja2),
  JSON: () => json().language,
  Kotlin: () => StreamLanguage.define(kotlin),
  Less: () => StreamLanguage.define(less),
  Lua: () => StreamLanguage.define(lua),
  Makefile: () => StreamLanguage.define(makefileMode),
  Markdown: () => markdownLanguage,
  Nginx: () => StreamLanguage.define(nginxMode),
  Perl: () => StreamLanguage.define(perl),
  PHP: () => php().language,
  PowerShell: () => StreamLanguage.define(powerShell),
  Protobuf: () => StreamLanguage.define(protobuf),
  Puppet: () => StreamLanguage.define(puppet),
  Python: () => StreamLanguage.define(python),
  R: () => StreamLanguage.define(r),
  Ruby: () => StreamLanguage.define(ruby),
  Rust: () => StreamLanguage.define(rust),
  Scala: () => StreamLanguage.define(scala),
  SCSS: () => StreamLanguage.define(sCSS),
  Shell: () => StreamLanguage.define(shell),
  SQL: () => StreamLanguage.define(mySQL),
  Swift: () => StreamLanguage.define(swift),
  systemd: () => StreamLanguage.define(keyValueMode),
  Tcl: () => StreamLanguage.define(tcl),
  TOML: () => StreamLanguage.define(toml),
  TSX: () => javascript({ jsx: true, typescript: true }).language,
  TypeScript: () => javascript({ typescript: true }).language,
  XML: () => StreamLanguage.define(xml),
  YAML: () => StreamLanguage.define(yaml),
};
