import type { LinkProxy } from "@test/support/link-proxy";

/** Silences the open connection, and also the one that the app opens after its timeout. */
export function holdLink(link: LinkProxy): void {
  link.stall();
  void link.failAfter("download", 0, "stall");
}
