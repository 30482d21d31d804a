// The library's own `compute` compiles every pattern for every alias, which takes many seconds for 1,000 hosts.
import { type Directive, glob, type Line, LineType, parse } from "ssh-config";

interface Option {
  /** Lowercase. */
  keyword: string;
  values: string[];
}

/** The first value of each lowercase keyword. */
export type HostOptions = Map<string, string>;

export interface ConfigBlock {
  /** The literal names on a Host line. */
  aliases: string[];
  options: Option[];
  matches(alias: string, earlierOptions: HostOptions): boolean;
}

function toOption({ param, value }: Directive): Option {
  if (!/^[a-z\d]+$/i.test(param)) throw new Error(`Invalid keyword: ${param}`);
  const values = typeof value === "string" ? [value] : value.map(({ val }) => val);
  // The library removes only double quotes.
  return { keyword: param.toLowerCase(), values: values.map((text) => text.replace(/^'(.*)'$/, "$1")) };
}

function toOptions(lines: Line[]): Option[] {
  return Array.from(lines).flatMap((line) =>
    line.type === LineType.DIRECTIVE && !("config" in line) ? toOption(line) : [],
  );
}

export function getHostName(alias: string, options: HostOptions): string {
  const hostName = options.get("hostname")?.replace(/%[h%]/g, (token) => (token === "%h" ? alias : "%"));
  return (hostName ?? alias).toLowerCase();
}

/** `words` is, for example, ["host", "*.example.com", "!user", "root"]. "exec" and other criteria never match. */
function matchesCriteria(words: string[], alias: string, options: HostOptions): boolean {
  if (words.length === 0) return true;
  const [criterion, patterns, ...remainingWords] = words;
  const isNegated = criterion.startsWith("!");
  const name = criterion.slice(isNegated ? 1 : 0).toLowerCase();
  if (name === "all") return !isNegated;
  const subjects = new Map([
    ["host", getHostName(alias, options)],
    ["originalhost", alias.toLowerCase()],
    ["user", options.get("user") ?? ""],
  ]);
  const subject = subjects.get(name);
  if (subject === undefined) return false;
  const isMatch = glob(name === "user" ? patterns : patterns.toLowerCase(), subject);
  return isMatch !== isNegated && matchesCriteria(remainingWords, alias, options);
}

function toBlock({ keyword, values }: Option, options: Option[]): ConfigBlock {
  if (keyword === "match") {
    return { aliases: [], options, matches: (alias, earlierOptions) => matchesCriteria(values, alias, earlierOptions) };
  }
  const aliases = values.filter((pattern) => !/^!|[*?]/.test(pattern));
  const hasPatterns = aliases.length < values.length;
  return { aliases, options, matches: (alias) => (hasPatterns ? glob(values, alias) : aliases.includes(alias)) };
}

/** The first block holds the lines above the first Host or Match line. */
export function parseConfigBlocks(text: string): ConfigBlock[] {
  const lines = Array.from(parse(text));
  const blocks = lines.flatMap((line) => ("config" in line ? toBlock(toOption(line), toOptions(line.config)) : []));
  return [{ aliases: [], options: toOptions(lines), matches: () => true }, ...blocks];
}

export function resolveHostOptions(blocks: ConfigBlock[], alias: string): HostOptions {
  const options: HostOptions = new Map();
  for (const block of blocks) {
    if (!block.matches(alias, options)) continue;
    for (const { keyword, values } of block.options) {
      if (!options.has(keyword)) options.set(keyword, values[0]);
    }
  }
  return options;
}
