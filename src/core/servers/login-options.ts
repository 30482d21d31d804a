import type { PromptQueue } from "@/core/async/prompt-queue";
import type { LoginChallenge, LoginOptions } from "@/core/remote/connect-options";
import { RemoteError } from "@/core/remote/remote-error";
import type { HostAddress, HostIdentity, KnownHost, KnownHostStore } from "./known-hosts";
import type { Credential, ServerSettings } from "./server";

export interface TrustRequest {
  address: HostAddress;
  identity: HostIdentity;
  /** Present if `identity` differs from the one that the user trusted before. */
  previousHost?: KnownHost;
}

export interface ChallengeRequest {
  server: ServerSettings;
  challenge: LoginChallenge;
}

export interface CredentialAnswer {
  /** An imported server can lack its username, and its method can be a guess. */
  login: Pick<ServerSettings, "username" | "authMethod">;
  credential: Credential;
  /** Store the credential once the server has accepted it. */
  shouldSave: boolean;
}

/** The questions that connecting can raise. A null answer cancels the connection attempt. */
export interface LoginPrompts {
  trust: PromptQueue<TrustRequest, boolean>;
  challenge: PromptQueue<ChallengeRequest, string[] | null>;
  credential: PromptQueue<ServerSettings, CredentialAnswer | null>;
}

export function hasLoginSecret({ authMethod }: ServerSettings, { password, privateKey }: Credential): boolean {
  return (authMethod === "key" ? privateKey : password) !== undefined;
}

/** Binds the callbacks of a login to `server` to the known hosts and to the user's prompts. */
export function createLoginOptions(
  { knownHosts, loginPrompts }: { knownHosts: KnownHostStore; loginPrompts: LoginPrompts },
  server: ServerSettings,
  credential: Credential,
): LoginOptions {
  const address = { host: server.host, port: server.port };
  return {
    endpoint: server,
    credential: server.authMethod === "key" ? { privateKey: credential.privateKey } : { password: credential.password },
    trustedIdentity: knownHosts.getTrustedHost(address),
    async verifyIdentity(identity) {
      const previousHost = knownHosts.getTrustedHost(address);
      if (previousHost?.fingerprintSha256 === identity.fingerprintSha256) return;
      const isTrusted = await loginPrompts.trust.ask({ address, identity, previousHost });
      if (!isTrusted) throw new RemoteError(previousHost ? "host-identity-changed" : "host-untrusted");
      // Pinning a certificate from a public authority would raise the same warning at each renewal.
      if (previousHost && identity.isTrustedBySystem) await knownHosts.forgetHost(previousHost);
      else await knownHosts.trustHost(address, identity);
    },
    async answerChallenge(challenge) {
      const answers = await loginPrompts.challenge.ask({ server, challenge });
      if (!answers) throw new RemoteError("cancelled");
      return answers;
    },
  };
}
