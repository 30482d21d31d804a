import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useStores } from "@/hooks/use-stores";
import { ChallengePrompt } from "./challenge-prompt";
import { CredentialPrompt } from "./credential-prompt";

/** Asks for a missing password or key, and for the answers to a keyboard-interactive login. */
export function LoginPromptHost(): ReactNode {
  const { loginPrompts } = useStores();
  const credentialPrompt = useStore(loginPrompts.credential, (prompts) => prompts.at(0));
  const challengePrompt = useStore(loginPrompts.challenge, (prompts) => prompts.at(0));
  return (
    <>
      {credentialPrompt && <CredentialPrompt key={`credential:${credentialPrompt.id}`} {...credentialPrompt} />}
      {challengePrompt && <ChallengePrompt key={`challenge:${challengePrompt.id}`} {...challengePrompt} />}
    </>
  );
}
