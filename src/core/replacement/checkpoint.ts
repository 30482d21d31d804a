export interface Checkpoint {
  /** Identifies the temporary file. Without one, the transfer cannot be resumed. */
  partialFileId?: string;
  /** The end of the prefix that the destination has acknowledged without a gap. */
  contiguousAckedOffset: number;
}

/** Pipelined writes can leave holes, so the size of the partial file alone does not prove what it holds. */
export function getResumeOffset(
  checkpoint: Checkpoint,
  partialFileSize: number | undefined,
  sourceSize: number,
): number {
  if (partialFileSize === undefined || partialFileSize > sourceSize) return 0;
  return Math.min(checkpoint.contiguousAckedOffset, partialFileSize);
}
