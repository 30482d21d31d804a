import { execFileSync } from "node:child_process";
import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

export interface Certificate {
  certificatePath: string;
  keyPath: string;
  /** Lowercase hexadecimal. */
  certificateSha256: string;
}

/** Writes a self-signed certificate for `hostname`, and its key, into `directory`. */
export function generateCertificate(directory: string, hostname = "localhost"): Certificate {
  const certificatePath = path.join(directory, `${hostname}.crt`);
  const keyPath = path.join(directory, `${hostname}.key`);
  const subjectArgs = ["-subj", `/CN=${hostname}`, "-addext", `subjectAltName=DNS:${hostname}`];
  const outputArgs = ["-keyout", keyPath, "-out", certificatePath];
  execFileSync("openssl", ["req", "-x509", "-newkey", "rsa:2048", "-nodes", ...subjectArgs, ...outputArgs], {
    stdio: "pipe",
  });
  const { fingerprint256 } = new X509Certificate(readFileSync(certificatePath));
  return { certificatePath, keyPath, certificateSha256: fingerprint256.replaceAll(":", "").toLowerCase() };
}
