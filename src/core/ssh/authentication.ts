import type { AnyAuthMethod, AuthenticationType, AuthHandlerMiddleware, Prompt } from "ssh2";
import type { LoginChallenge } from "@/core/remote/connect-options";
import { RemoteError } from "@/core/remote/remote-error";
import type { Credential } from "@/core/servers/server";

// "Password: ", "deploy@web1's password: " or "Password for deploy@web1:", but not "One-time password: ".
const PASSWORD_PROMPT = /^(\S+'s |\(\S+\) )?password( for \S+)?:?\s*$/i;

interface AuthenticationOptions {
  username: string;
  credential: Credential;
  answerChallenge: (challenge: LoginChallenge) => Promise<string[]>;
  onFailure: (error: unknown) => void;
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

  function consumePassword(password: string): string {
    unsentPassword = undefined;
    return password;
  }

  async function answerPrompts(instructions: string, prompts: Prompt[]): Promise<string[]> {
    const isPasswordPrompt = prompts.length === 1 && PASSWORD_PROMPT.test(prompts[0].prompt);
    if (isPasswordPrompt && unsentPassword !== undefined) return [consumePassword(unsentPassword)];
    return answerChallenge({
      instructions,
      fields: prompts.map(({ prompt, echo }) => ({ label: prompt, isSecret: !echo })),
    });
  }

  function selectMethod(allowedTypes: AuthenticationType[], isPartialSuccess: boolean): AnyAuthMethod | undefined {
    if (previousType === undefined) {
      // The reply to "none" tells whether the server takes the password directly or through keyboard-interactive.
      const { privateKey } = credential;
      return privateKey ? { type: "publickey", username, key: privateKey } : { type: "none", username };
    }
    if (previousType !== "none" && !isPartialSuccess) return undefined;
    if (allowedTypes.includes("password") && unsentPassword !== undefined) {
      return { type: "password", username, password: consumePassword(unsentPassword) };
    }
    if (!allowedTypes.includes("keyboard-interactive")) return undefined;
    return {
      type: "keyboard-interactive",
      username,
      prompt: (name, instructions, _language, prompts, sendAnswers) => {
        answerPrompts(`${name}\n${instructions}`.trim(), prompts).then(sendAnswers).catch(onFailure);
      },
    };
  }

  return (allowedTypes, isPartialSuccess, tryMethod) => {
    const method = selectMethod(allowedTypes, isPartialSuccess);
    if (!method) {
      const details = `Method "${previousType}" did not complete the login. The server accepts: ${allowedTypes.join(", ")}`;
      onFailure(new RemoteError("login-refused", { details }));
      return;
    }
    previousType = method.type;
    tryMethod(method);
  };
}
