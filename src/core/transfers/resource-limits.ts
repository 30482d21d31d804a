// iOS gives a process 256 file descriptors, while three SFTP jobs have 384 files in flight.
import pLimit from "p-limit";

/** A file up to this size passes through memory, so that its local file is open only for a moment. */
export const MAX_BUFFERED_FILE_BYTES = 128 * 1024;
/** The larger files of one job that are in flight, each with its local file open. */
export const MAX_STREAMED_FILE_COUNT = 16;
/** Runs the local read or write of a buffered file. */
export const limitBufferedAccess = pLimit(16);
