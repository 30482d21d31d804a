import type { OpenMode } from "ssh2";
import { verifySize } from "@/core/files/file-copy";
import type { WriteFileOptions } from "@/core/remote/remote-client";
import { hasErrorCode, ignoreErrorCodes, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import { runChunkPipeline } from "./chunk-pipeline";
import type { FlowWindow } from "./flow-window";
import type { SftpChannel, SftpHandle } from "./sftp-channel";
import type { SftpChannelPool } from "./sftp-channel-pool";
import { diagnoseCreateFailure, diagnoseWriteFailure } from "./sftp-diagnosis";

/** OpenSSH accepts 2 MiB for each channel and round trip. Below this size, opening more channels takes longer. */
const MIN_STRIPED_BYTES = 8 * 1024 * 1024;
const OPEN_FLAGS: Record<WriteFileOptions["disposition"], OpenMode> = { create: "wx", truncate: "w", resume: "r+" };

/** The destination file as opened on one channel. */
interface Stripe {
  channel: SftpChannel;
  handle: SftpHandle;
  inFlightCount: number;
}

async function openDestination(
  channel: SftpChannel,
  path: string,
  { disposition, mode }: WriteFileOptions,
): Promise<SftpHandle> {
  try {
    return await channel.openFile(path, OPEN_FLAGS[disposition], { mode });
  } catch (error) {
    if (disposition === "resume" && hasErrorCode(error, "unsupported", "operation-failed", "permission-denied")) {
      throw new RemoteError("resume-refused", { path });
    }
    throw disposition === "create" ? await diagnoseCreateFailure(channel, path, error) : error;
  }
}

/** Sends each chunk on the least busy of `stripes`, which can grow during the call. */
function writeChunks(stripes: Stripe[], window: FlowWindow, options: WriteFileOptions): Promise<void> {
  return runChunkPipeline({
    offset: options.offset,
    endOffset: options.endOffset,
    signal: options.signal,
    window,
    maxChunkBytes: stripes[0].channel.maxWriteBytes,
    async sendRequest(offset, length) {
      const chunk = await options.readChunk(offset, length);
      if (chunk.length !== length) {
        throw new RemoteError("size-mismatch", {
          details: `Read ${chunk.length} of ${length} bytes at offset=${offset}`,
        });
      }
      const stripe = stripes.reduce((best, other) => (other.inFlightCount < best.inFlightCount ? other : best));
      stripe.inFlightCount += 1;
      await stripe.channel.write(stripe.handle, offset, chunk);
      stripe.inFlightCount -= 1;
      return offset + length;
    },
    async onResult(contiguousAckedOffset) {
      options.onAcknowledged?.(contiguousAckedOffset);
      return "continue";
    },
  });
}

/** Closes and removes each stripe. A server can report a failed write only now. */
async function closeStripes(stripes: Stripe[]): Promise<void> {
  await Promise.all(stripes.splice(0).map(({ channel, handle }) => channel.closeHandle(handle)));
}

/** FSTAT shares the round trip of CLOSE. Gateways that store a file only when it is closed get a STAT afterwards. */
async function closeAndVerify(stripes: Stripe[], expectedSize: number): Promise<void> {
  const { channel, handle } = stripes[0];
  const [stats] = await Promise.all([channel.fstat(handle).catch(() => null), closeStripes(stripes)]);
  if (stats?.size !== expectedSize) verifySize(handle.path, (await channel.stat(handle.path)).size, expectedSize);
}

async function writeOnChannels(
  channel: SftpChannel,
  secondaryChannels: Promise<SftpChannel | null>[],
  window: FlowWindow,
  path: string,
  options: WriteFileOptions,
): Promise<void> {
  const handle = await openDestination(channel, path, options);
  const stripes: Stripe[] = [{ channel, handle, inFlightCount: 0 }];

  async function addStripe(opening: Promise<SftpChannel | null>): Promise<void> {
    const secondaryChannel = await opening;
    if (!secondaryChannel) return;
    stripes.push({ channel: secondaryChannel, handle: await secondaryChannel.openFile(path, "r+"), inFlightCount: 0 });
  }

  try {
    // The server's umask applies to the mode in the open request. Some file systems refuse modes altogether.
    if (options.mode !== undefined) {
      const modeChange = channel.fchmod(handle, options.mode);
      await ignoreErrorCodes(modeChange, "unsupported", "permission-denied", "operation-failed");
    }
    // A stripe that cannot be opened only costs speed.
    const additions = Promise.allSettled(secondaryChannels.map(addStripe));
    await writeChunks(stripes, window, options).finally(() => additions);
    await closeAndVerify(stripes, options.endOffset);
  } catch (error) {
    await Promise.allSettled([closeStripes(stripes)]);
    throw await diagnoseWriteFailure(channel, path, error);
  }
}

export async function writeSftpFile(
  channels: SftpChannelPool,
  window: FlowWindow,
  path: string,
  options: WriteFileOptions,
): Promise<void> {
  throwIfAborted(options.signal);
  const channel = await channels.getPrimaryChannel();
  // Object-store gateways treat each handle as a separate upload. fsync indicates handles on a real file system.
  const isStriped =
    channel.hasExtension("fsync@openssh.com") && options.endOffset - options.offset >= MIN_STRIPED_BYTES;
  if (!isStriped) return writeOnChannels(channel, [], window, path, options);
  return channels.withSecondaryChannels((secondaryChannels) =>
    writeOnChannels(channel, secondaryChannels, window, path, options),
  );
}
