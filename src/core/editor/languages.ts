import { getBaseName } from "@/core/remote/remote-path";

interface LanguageRule {
  /** Lowercase and separated by spaces. The name of a dotfile such as ".env" counts as its extension. */
  extensions?: string;
  /** Matches the lowercase path of a well-known file, and takes precedence over `extensions`. */
  knownPath?: RegExp;
  /** Matches the lowercase path of a file that has no extension of another language. */
  configDirectory?: RegExp;
  /** Matches the name of the program in a shebang line. */
  interpreter?: RegExp;
}

const LANGUAGE_RULES = {
  Apache: {
    extensions: "htaccess",
    knownPath: /\/(httpd|apache2?)[^/]*\.conf$/,
    configDirectory: /\/(apache2?|httpd)\//,
  },
  C: { extensions: "c h" },
  "C#": { extensions: "cs" },
  "C++": { extensions: "cpp cc cxx hpp hh" },
  Clojure: { extensions: "clj cljs edn" },
  CMake: { extensions: "cmake", knownPath: /\/cmakelists\.txt$/ },
  CoffeeScript: { extensions: "coffee" },
  Config: {
    extensions: "gitignore dockerignore gitattributes",
    knownPath: /\/(sshd?_config|\.ssh\/config|caddyfile|crontab|cron\.d\/[^/]+|fstab|hosts|sudoers|robots\.txt)$/,
  },
  CSS: { extensions: "css" },
  Dart: { extensions: "dart" },
  Diff: { extensions: "diff patch" },
  Dockerfile: { extensions: "dockerfile", knownPath: /\/(docker|container)file(\.[^/]+)?$/ },
  Dotenv: { extensions: "env", knownPath: /\/\.env\.[^/.]+(\.local)?$/ },
  Go: { extensions: "go" },
  Groovy: { extensions: "groovy gradle", knownPath: /\/jenkinsfile$/ },
  Haskell: { extensions: "hs" },
  HTML: { extensions: "html htm vue svelte ejs erb hbs" },
  INI: { extensions: "ini cnf cfg properties editorconfig gitconfig npmrc", knownPath: /\/\.git\/config$/ },
  Java: { extensions: "java" },
  JavaScript: { extensions: "js mjs cjs jsx", interpreter: /^(node|bun)/ },
  Jinja: { extensions: "j2 jinja jinja2 twig njk" },
  JSON: { extensions: "json webmanifest babelrc prettierrc", knownPath: /\/composer\.lock$/ },
  Kotlin: { extensions: "kt kts" },
  Less: { extensions: "less" },
  Lua: { extensions: "lua", interpreter: /^lua/ },
  Makefile: { extensions: "mk", knownPath: /\/(gnu)?makefile$/ },
  Markdown: { extensions: "md markdown mdx" },
  Nginx: { extensions: "nginx", knownPath: /nginx[^/]*\.conf$/, configDirectory: /\/(nginx|openresty)\// },
  Perl: { extensions: "pl pm", interpreter: /^perl/ },
  PHP: { extensions: "php phtml inc", interpreter: /^php/ },
  PowerShell: { extensions: "ps1 psm1", interpreter: /^pwsh/ },
  Protobuf: { extensions: "proto" },
  Puppet: { extensions: "pp" },
  Python: { extensions: "py wsgi", interpreter: /^python/ },
  R: { extensions: "r", interpreter: /^Rscript/ },
  Ruby: { extensions: "rb rake gemspec ru", knownPath: /\/(gem|rake|vagrant|cap)file$/, interpreter: /^ruby/ },
  Rust: { extensions: "rs" },
  Scala: { extensions: "scala sbt" },
  SCSS: { extensions: "scss" },
  Shell: {
    extensions: "sh bash zsh bashrc bash_profile bash_aliases profile zshrc envrc",
    interpreter: /^(ba|da|a|k|z)?sh$/,
  },
  SQL: { extensions: "sql" },
  Swift: { extensions: "swift" },
  systemd: {
    extensions: "service socket timer mount automount target path slice network netdev",
    configDirectory: /\/systemd\//,
  },
  Tcl: { extensions: "tcl", interpreter: /^(tclsh|expect)/ },
  TOML: { extensions: "toml", knownPath: /\/(cargo\.lock|pipfile)$/ },
  TSX: { extensions: "tsx" },
  TypeScript: { extensions: "ts mts cts", interpreter: /^(deno|tsx|ts-node)/ },
  XML: { extensions: "xml svg xsl xsd rss atom plist", knownPath: /\/web\.config$/ },
  YAML: { extensions: "yml yaml" },
} satisfies Record<string, LanguageRule>;

/** The display name, which is the same in every locale. */
export type LanguageName = keyof typeof LANGUAGE_RULES;

const LANGUAGE_NAMES = Object.keys(LANGUAGE_RULES) as LanguageName[];
const COPY_SUFFIX = /(\.(bak|old|orig|dist|sample|example|template|default|save)|~)$/;
// #!/usr/bin/env -S python3 -u
const SHEBANG = /^#! *\S*\/(?:env +(?:-\S+ +)*)?([\w.-]+)/;
const MAX_SHEBANG_LENGTH = 256;

function findLanguage(isMatch: (rule: LanguageRule) => boolean | undefined): LanguageName | undefined {
  return LANGUAGE_NAMES.find((name) => isMatch(LANGUAGE_RULES[name]));
}

/** Returns null for plain text. `path` is absolute. */
export function detectLanguage(path: string, text: string): LanguageName | null {
  const originalPath = path.toLowerCase().replace(COPY_SUFFIX, "");
  const extension = /\.([^.]+)$/.exec(getBaseName(originalPath))?.[1] ?? "";
  const interpreter = SHEBANG.exec(text.slice(0, MAX_SHEBANG_LENGTH))?.[1] ?? "";
  const isLog = /[._]log([.-]\d+)?$/.test(originalPath);
  return (
    findLanguage((rule) => rule.knownPath?.test(originalPath)) ??
    findLanguage((rule) => rule.extensions?.split(" ").includes(extension)) ??
    findLanguage((rule) => rule.interpreter?.test(interpreter)) ??
    findLanguage((rule) => !isLog && rule.configDirectory?.test(originalPath)) ??
    (extension === "conf" ? "Config" : null)
  );
}
