// Non-ASCII text is in strings, which esbuild escapes, unlike regular expression literals. A single such character
// would make Hermes store the whole page as UTF-16.
const SECRET_NAMES = [
  "pass ?(word|wort|phrase|code)",
  "mot de passe|contraseña|senha|palavra-passe|wachtwoord",
  "パスワード|パスフレーズ|密码|密碼|口令",
  "\\bpin\\b|token|secret|verification code",
];
const QUESTION_TERMINATORS = ":?：？";
const SHELL_PROMPT_TERMINATORS = "$#%>❯";

const SECRET_NAME = new RegExp(SECRET_NAMES.join("|"), "i");
const QUESTION_END = new RegExp(`([${QUESTION_TERMINATORS}]|y/n[\\])])[\\s*]*$`, "i");
const SHELL_PROMPT_END = new RegExp(`[${SHELL_PROMPT_TERMINATORS}] ?$`);

/** Matches "Username: " and "Do you want to continue? [Y/n] ". */
export function isQuestion(text: string): boolean {
  return QUESTION_END.test(text);
}

/** Matches "[sudo] password for deploy: ", "Enter passphrase: ***" and "[sudo] deploy 的密码：". */
export function isPasswordPrompt(text: string): boolean {
  return isQuestion(text) && SECRET_NAME.test(text);
}

/** Matches "deploy@web1:~$ " and "web1% ". */
export function isShellPrompt(text: string): boolean {
  return SHELL_PROMPT_END.test(text);
}

/** Matches "deploy@web1:~$ ". It is strict because tmux shares the alternate screen with editors and pagers. */
export function isMultiplexerPrompt(text: string): boolean {
  return /\w@\w/.test(text) && isShellPrompt(text);
}
