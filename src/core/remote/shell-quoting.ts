import { quote } from "shlex";

// Inside single quotes, fish interprets a backslash and csh an exclamation mark.
const UNQUOTABLE_CHARACTER = /([\\!])/;

/** Quotes `argument` as one word for any login shell, including fish and csh. */
export function quoteArgument(argument: string): string {
  // The capture group puts the unquotable characters at odd indexes.
  return argument
    .split(UNQUOTABLE_CHARACTER)
    .map((part, index) => (index % 2 === 1 ? `\\${part}` : quote(part)))
    .join("");
}

export function joinArguments(args: string[]): string {
  return args.map(quoteArgument).join(" ");
}
