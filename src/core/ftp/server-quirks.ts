/** Behavior of a particular server implementation. An unknown server has none of it. */
export interface ServerQuirks {
  /** It answers commands in order even if they are sent before the previous reply, which RFC 959 does not promise. */
  acceptsPipelining?: boolean;
  /** It reads byte 0xFF as Telnet's IAC, so that byte must be doubled. */
  interpretsTelnet?: boolean;
  /** It drops quotes and trailing spaces from the path of SITE CHMOD, but not from that of MFF. */
  tokenizesSiteCommands?: boolean;
  /** MLSD and MLST omit a broken link, and inside a chroot each link with an absolute target seems broken. */
  hidesBrokenLinks?: boolean;
  /** "STAT /directory/{name}" returns the listing line of that one entry. */
  expandsBraces?: boolean;
  /** It replaces control characters in any path, and trailing spaces in a new name, with "_". */
  rewritesNames?: boolean;
}

/** Administrators can replace the greeting, so a feature that only one implementation announces also identifies it. */
const QUIRKS_BY_SIGNATURE: [RegExp, ServerQuirks][] = [
  [/\(vsFTPd \d/, { acceptsPipelining: true, expandsBraces: true }],
  [
    /ProFTPD|^ MFF modify;UNIX\.group;UNIX\.mode;$/m,
    { acceptsPipelining: true, interpretsTelnet: true, tokenizesSiteCommands: true, hidesBrokenLinks: true },
  ],
  [/Pure-FTPd|^ ESTA$/m, { acceptsPipelining: true, rewritesNames: true }],
];

/** `replyText` is the greeting or the reply to FEAT. */
export function detectQuirks(replyText: string): ServerQuirks {
  return QUIRKS_BY_SIGNATURE.find(([signature]) => signature.test(replyText))?.[1] ?? {};
}
