import type net from "node:net";
import { performance } from "node:perf_hooks";
import { setTimeout as delay } from "node:timers/promises";

/** A sender is paused when this much more than the bandwidth-delay product is on its way. */
const QUEUE_BYTES = 64 * 1024;
const UNCAPPED_IN_FLIGHT_BYTES = 8 * 1024 * 1024;

export interface LinkShape {
  roundTripMs?: number;
  /** For each direction, shared by all connections. */
  bytesPerSecond?: number;
}

interface Receiver {
  onData(chunk: Buffer): void;
  onEnd(): void;
  onClose(): void;
}

/** One direction of a link with latency and a bandwidth cap. It does not model loss or TCP congestion control. */
export interface LinkShaper {
  /** Passes the events of `source` to `receiver` in order, each at its arrival time. */
  attach(source: net.Socket, destination: net.Socket, receiver: Receiver): void;
}

/** A new connection sends nothing for `handshakeRoundTrips`. */
export function createLinkShaper(
  { roundTripMs = 0, bytesPerSecond }: LinkShape,
  handshakeRoundTrips: number,
): LinkShaper {
  const maxInFlightBytes = bytesPerSecond
    ? (bytesPerSecond * roundTripMs) / 1000 + QUEUE_BYTES
    : UNCAPPED_IN_FLIGHT_BYTES;
  let linkIdleAt = 0;

  function reserveLink(byteCount: number): number {
    linkIdleAt = Math.max(linkIdleAt, performance.now()) + (bytesPerSecond ? (byteCount * 1000) / bytesPerSecond : 0);
    return linkIdleAt;
  }

  return {
    attach(source, destination, receiver) {
      const establishedAt = performance.now() + handshakeRoundTrips * roundTripMs;
      let previousDelivery = Promise.resolve();
      let inFlightBytes = 0;

      function applyBackpressure(): void {
        if (inFlightBytes >= maxInFlightBytes || destination.writableNeedDrain) source.pause();
        else source.resume();
      }

      function scheduleDelivery(byteCount: number, deliver: () => void): void {
        const arrivalAt = Math.max(reserveLink(byteCount), establishedAt) + roundTripMs / 2;
        inFlightBytes += byteCount;
        applyBackpressure();
        previousDelivery = previousDelivery.then(async () => {
          while (performance.now() < arrivalAt) await delay(arrivalAt - performance.now());
          deliver();
          inFlightBytes -= byteCount;
          applyBackpressure();
        });
      }

      source.on("data", (chunk) => scheduleDelivery(chunk.length, () => receiver.onData(chunk)));
      source.on("end", () => scheduleDelivery(0, receiver.onEnd));
      source.on("close", () => scheduleDelivery(0, receiver.onClose));
      source.on("error", () => source.destroy());
      destination.on("drain", applyBackpressure);
    },
  };
}
