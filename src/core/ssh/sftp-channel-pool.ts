import { ignoreRejection } from "@/core/async/ignore-rejection";
import { SftpChannel } from "./sftp-channel";
import type { SshConnection } from "./ssh-connection";

const MAX_CHANNEL_COUNT = 4;

export interface SftpChannelPool {
  /** Opens the channel on first use, so that a shell works on a server without SFTP. */
  getPrimaryChannel(): Promise<SftpChannel>;
  /**
   * Keeps additional channels open during `operation`. A promise resolves to null if the server refused its channel.
   * Idle channels are closed, since they count against the server's MaxSessions, which the Console also needs.
   */
  withSecondaryChannels(operation: (channels: Promise<SftpChannel | null>[]) => Promise<void>): Promise<void>;
}

export function createSftpChannelPool(connection: SshConnection): SftpChannelPool {
  let primaryChannel: Promise<SftpChannel> | undefined;
  let secondaryChannels: Promise<SftpChannel | null>[] = [];
  let secondaryChannelLimit = MAX_CHANNEL_COUNT - 1;
  let referenceCount = 0;

  function resetPrimaryChannel(): void {
    primaryChannel = undefined;
  }

  function openSecondaryChannel(): Promise<SftpChannel | null> {
    return SftpChannel.open(connection).catch(() => {
      secondaryChannelLimit -= 1;
      return null;
    });
  }

  return {
    getPrimaryChannel() {
      if (!primaryChannel) {
        primaryChannel = SftpChannel.open(connection, resetPrimaryChannel);
        primaryChannel.catch(resetPrimaryChannel);
      }
      return primaryChannel;
    },
    async withSecondaryChannels(operation) {
      if (referenceCount === 0) secondaryChannels = Array.from({ length: secondaryChannelLimit }, openSecondaryChannel);
      referenceCount += 1;
      try {
        await operation(secondaryChannels);
      } finally {
        referenceCount -= 1;
        if (referenceCount === 0) {
          for (const opening of secondaryChannels) ignoreRejection(opening.then((channel) => channel?.close()));
        }
      }
    },
  };
}
