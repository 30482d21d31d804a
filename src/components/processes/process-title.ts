import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { NodeProcess } from "@/core/processes/node-process";

/** The id tells the instances of a cluster apart. */
export function getProcessTitle({ id, name, isClusterInstance }: NodeProcess): string {
  return toDisplayText(isClusterInstance ? `${name} #${id}` : name);
}
