import type { Algorithms, CipherAlgorithm, KexAlgorithm, MacAlgorithm, ServerHostKeyAlgorithm } from "ssh2";

interface AlgorithmLists {
  kex: KexAlgorithm[];
  serverHostKey: ServerHostKeyAlgorithm[];
  cipher: CipherAlgorithm[];
  hmac: MacAlgorithm[];
}

// The lists are pinned so that Node and the phone negotiate the same. Group exchange fails in ssh2 2.1.0, and group 1,
// ML-KEM and ChaCha20 fail on react-native-quick-crypto.
const CURRENT_ALGORITHMS: AlgorithmLists = {
  kex: [
    "curve25519-sha256",
    "curve25519-sha256@libssh.org",
    "ecdh-sha2-nistp256",
    "ecdh-sha2-nistp384",
    "ecdh-sha2-nistp521",
    "diffie-hellman-group14-sha256",
    "diffie-hellman-group16-sha512",
    "diffie-hellman-group18-sha512",
  ],
  serverHostKey: [
    "ssh-ed25519",
    "ecdsa-sha2-nistp256",
    "ecdsa-sha2-nistp384",
    "ecdsa-sha2-nistp521",
    "rsa-sha2-512",
    "rsa-sha2-256",
  ],
  cipher: ["aes128-gcm@openssh.com", "aes256-gcm@openssh.com", "aes128-ctr", "aes192-ctr", "aes256-ctr"],
  hmac: ["hmac-sha2-256-etm@openssh.com", "hmac-sha2-512-etm@openssh.com", "hmac-sha2-256", "hmac-sha2-512"],
};

const CURRENT_AND_LEGACY_ALGORITHMS: AlgorithmLists = {
  kex: [...CURRENT_ALGORITHMS.kex, "diffie-hellman-group14-sha1"],
  serverHostKey: [...CURRENT_ALGORITHMS.serverHostKey, "ssh-rsa"],
  cipher: [...CURRENT_ALGORITHMS.cipher, "aes256-cbc", "aes128-cbc"],
  hmac: [...CURRENT_ALGORITHMS.hmac, "hmac-sha1"],
};

function getKeyType(algorithm: ServerHostKeyAlgorithm): string {
  return algorithm.startsWith("rsa-sha2-") ? "ssh-rsa" : algorithm;
}

/** Offers `trustedKeyType` first, so that a server with several host keys presents the one that the user trusted. */
export function getAlgorithms(allowsLegacyAlgorithms: boolean, trustedKeyType: string | undefined): Algorithms {
  const lists = allowsLegacyAlgorithms ? CURRENT_AND_LEGACY_ALGORITHMS : CURRENT_ALGORITHMS;
  return {
    ...lists,
    serverHostKey: [
      ...lists.serverHostKey.filter((algorithm) => getKeyType(algorithm) === trustedKeyType),
      ...lists.serverHostKey.filter((algorithm) => getKeyType(algorithm) !== trustedKeyType),
    ],
  };
}
