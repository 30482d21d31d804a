import { Ber, BerReader } from "asn1";
import { assertKdfLimit } from "./key-limits";

const PBES2_OID = "1.2.840.113549.1.5.13";
const SCRYPT_OID = "1.3.6.1.4.1.11591.4.11";

/** Enters an AlgorithmIdentifier and the sequence of its parameters. Returns its OID. */
function enterAlgorithm(reader: BerReader): string | null {
  reader.readSequence();
  const oid = reader.readOID();
  reader.readSequence();
  return oid;
}

/** Bounds the KDF of an EncryptedPrivateKeyInfo (RFC 5958): PBES1, PKCS#12, or PBES2 with PBKDF2 or scrypt. */
export function assertPkcs8KdfLimit(der: Buffer): void {
  const reader = new BerReader(der);
  const readInteger = (): number => reader.readInt() ?? 0;
  reader.readSequence();
  const schemeOid = enterAlgorithm(reader);
  const kdfOid = schemeOid === PBES2_OID ? enterAlgorithm(reader) : schemeOid;
  // The parameters of each of these KDFs start with the salt.
  reader.readString(Ber.OctetString, true);
  if (kdfOid === SCRYPT_OID) assertKdfLimit("scryptCost", readInteger() * readInteger() * readInteger());
  else assertKdfLimit("pbkdfIterations", readInteger());
}
