import type { AnyAuthMethod, AuthenticationType, AuthHandlerMiddleware, Prompt } from "ssh2";
import type { LoginChallenge } from "@/core/remote/connect-options";
import { RemoteError } from "@/core/remote/remote-error";
import type { Credential } from "@/core/servers/server";

// "Password: ", "deploy@web1's password: ", "LDAP Password for deploy@web1:" or "Mot de passe : "
const PASSWORD_PROMPT = /password|passwort|mot de passe|contraseña|senha|wachtwoord|パスワード|密码/i;
// "One-time password (OATH) for `deploy': ", "Password & verification code: " or "New password: "
const OTHER_SECRET_PROMPT = /\b(one.time|[ht]?otp|2fa|mfa|token|code|new)\b/i;

/** The empty label stands for the account's password, which the server requests without any text. */
const PASSWORD_CHALLENGE: LoginChallenge = { instructions: "", fields: [{ label: "", isSecret: true }] };

interface AuthenticationOptions {
  username: string;
  credential: Credential;
  answerChallenge: (challenge: LoginChallenge) => Promise<string[]>;
  onFailure: (error: unknown) => void;
}

function isPasswordPrompt({ prompt, echo }: Prompt): boolean {
  const words = prompt
    .split(" ")
    .filter((word) => !word.includes("@"))
    .join(" ");
  return !echo && PASSWORD_PROMPT.test(words) && !OTHER_SECRET_PROMPT.test(words);
}

/** Sends each secret at most once and stops at the first refusal, so that one login is one failure for fail2ban. */
export function createAuthHandler({
  username,
  credential,
  answerChallenge,
  onFailure,
}: AuthenticationOptions): AuthHandlerMiddleware {
  let unsentPassword = credential.password;
  let previousType: AuthenticationType | undefined;
  let hasReceivedPrompts = false;

  async function takePassword(): Promise<string> {
    const password = unsentPassword ?? (await answerChallenge(PASSWORD_CHALLENGE))[0];
    unsentPassword = undefined;
    return password;
  }

  async function answerPrompts(instructions: string, prompts: Prompt[]): Promise<string[]> {
    hasReceivedPrompts = true;
    if (unsentPassword !== undefined && prompts.length === 1 && isPasswordPrompt(prompts[0])) {
      return [await takePassword()];
    }
    return answerChallenge({
      instructions,
      fields: prompts.map(({ prompt, echo }) => ({ label: prompt, isSecret: !echo })),
    });
  }

  /** Keyboard-interactive comes first: a server that wants a password and a code also offers "password", in vain. */
  function getCandidateTypes(isPartialSuccess: boolean): AuthenticationType[] {
    if (previousType === "none" || isPartialSuccess) return ["keyboard-interactive", "password"];
    // Without PAM, OpenSSH offers keyboard-interactive and then refuses it before any prompt.
    return previousType === "keyboard-interactive" && !hasReceivedPrompts ? ["password"] : [];
  }

  async function selectMethod(allowedTypes: AuthenticationType[], isPartialSuccess: boolean): Promise<AnyAuthMethod> {
    if (previousType === undefined) {
      // The reply to "none" lists the methods that the server accepts.
      const { privateKey } = credential;
      return privateKey ? { type: "publickey", username, key: privateKey } : { type: "none", username };
    }
    const type = getCandidateTypes(isPartialSuccess).find((candidate) => allowedTypes.includes(candidate));
    if (!type) {
      const details = `Method "${previousType}" did not complete the login. The server accepts: ${allowedTypes.join(", ")}`;
      throw new RemoteError("login-refused", { details });
    }
    if (type === "password") return { type, username, password: await takePassword() };
    return {
      type: "keyboard-interactive",
      username,
      prompt: (name, instructions, _language, prompts, sendAnswers) => {
        answerPrompts(`${name}\n${instructions}`.trim(), prompts).then(sendAnswers).catch(onFailure);
      },
    };
  }

  // `allowedTypes` is null until the server has replied, which includes a key that ssh2 skipped as unusable.
  return (allowedTypes: AuthenticationType[] | null, isPartialSuccess, tryMethod) => {
    selectMethod(allowedTypes ?? [], isPartialSuccess)
      .then((method) => {
        previousType = method.type;
        tryMethod(method);
      })
      .catch(onFailure);
  };
}
