import pDefer, { type DeferredPromise } from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { isNetworkError, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import type { ControlConnection } from "./control-connection";

export const MAX_CONNECTIONS = 8;
/** After this time without use, a spare connection is closed, and the last one is probed before its next use. */
export const STALE_AFTER_MS = 15_000;
const PROBE_TIMEOUT_MS = 3_000;
/** A command occupies a connection for about a quarter of the round trips of a listing or a small transfer. */
const COMMAND_DEMAND = 0.25;

/** Commands and listings are served first, and large transfers leave one connection to the rest if there are two. */
export type LeaseKind = "command" | "listing" | "small-transfer" | "large-transfer";

/** `releaseEarly` lets the next operation send its commands while this one still waits for replies. */
type LeaseOperation<T> = (connection: ControlConnection, releaseEarly: () => void) => Promise<T>;

export interface ControlPool {
  /** Gives `operation` a connection of its own. It must not wait for another lease, as there may be one connection. */
  withConnection<T>(kind: LeaseKind, operation: LeaseOperation<T>, signal?: AbortSignal): Promise<T>;
  close(): void;
}

interface ControlPoolOptions {
  firstConnection: ControlConnection;
  openConnection: (isOnlyConnection: boolean) => Promise<ControlConnection>;
  /** Called once, after `close` or when no connection is left and none can be opened. */
  onClose: (reason: unknown) => void;
}

interface Slot {
  connection: ControlConnection;
  leaseKind?: LeaseKind;
  releasedAt: number;
}

interface Waiter extends DeferredPromise<Slot> {
  kind: LeaseKind;
}

/** Shares a server's control connections. It opens them on demand, and fewer once one could not be opened. */
export function createControlPool({ firstConnection, openConnection, onClose }: ControlPoolOptions): ControlPool {
  const slots = new Set<Slot>();
  const waiters = new Set<Waiter>();
  const trimTimer = setInterval(trimConnections, STALE_AFTER_MS);
  /** Lowered for good by a refusal. */
  let serverLimit = MAX_CONNECTIONS;
  /** Also lowered by a network failure, until the pool is idle. */
  let currentLimit = MAX_CONNECTIONS;
  let openingCount = 0;
  let isClosed = false;

  const getSlots = (kind: LeaseKind | undefined): Slot[] => [...slots].filter((slot) => slot.leaseKind === kind);
  const getFreeSlots = (): Slot[] => getSlots(undefined);
  const isStale = (slot: Slot): boolean => Date.now() - slot.releasedAt >= STALE_AFTER_MS;

  function close(reason: unknown = new RemoteError("connection-lost")): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(trimTimer);
    for (const waiter of waiters) waiter.reject(reason);
    waiters.clear();
    for (const { connection } of slots) connection.close();
    onClose(reason);
  }

  function trimConnections(): void {
    if (waiters.size > 0) return;
    currentLimit = serverLimit;
    for (const { connection } of getFreeSlots().slice(1).filter(isStale)) connection.close();
  }

  function addConnection(connection: ControlConnection): void {
    if (isClosed) connection.close();
    if (connection.closeReason) throw connection.closeReason;
    const slot: Slot = { connection, releasedAt: Date.now() };
    slots.add(slot);
    connection.signal.addEventListener("abort", () => {
      slots.delete(slot);
      serveWaiters();
    });
  }

  function handleOpenFailure(error: unknown): void {
    const remainingCount = slots.size + openingCount - 1;
    if (remainingCount === 0) close(error);
    currentLimit = remainingCount;
    if (!isNetworkError(error)) serverLimit = remainingCount;
  }

  async function growPool(): Promise<void> {
    openingCount += 1;
    try {
      addConnection(await openConnection(slots.size === 0));
    } catch (error) {
      handleOpenFailure(error);
    }
    openingCount -= 1;
    serveWaiters();
  }

  function countMissingConnections(): number {
    const demand = [...waiters].reduce((sum, { kind }) => sum + (kind === "command" ? COMMAND_DEMAND : 1), 0);
    const capacity = slots.size === 0 ? 1 : currentLimit - slots.size;
    return Math.min(Math.ceil(demand) - getSlots("command").length, capacity) - openingCount;
  }

  function releaseSlot(slot: Slot): void {
    slot.leaseKind = undefined;
    slot.releasedAt = Date.now();
    serveWaiters();
  }

  /** A router or a suspended app can drop an idle connection without notice. A failed probe closes it. */
  function probeSlot(slot: Slot): void {
    const { connection } = slot;
    slot.leaseKind = "command";
    ignoreRejection(connection.waitOrClose(connection.send("NOOP"), PROBE_TIMEOUT_MS).then(() => releaseSlot(slot)));
  }

  function findNextWaiter(): Waiter | undefined {
    const canStartLargeTransfer = getSlots("large-transfer").length < Math.max(1, slots.size - 1);
    const candidates = [...waiters].filter(({ kind }) => kind !== "large-transfer" || canStartLargeTransfer);
    return candidates.find(({ kind }) => kind === "command" || kind === "listing") ?? candidates[0];
  }

  function serveWaiters(): void {
    if (waiters.size === 0) return;
    getFreeSlots().filter(isStale).forEach(probeSlot);
    const freeSlots = getFreeSlots().sort(
      (left, right) => left.connection.pendingCount - right.connection.pendingCount,
    );
    for (const slot of freeSlots) {
      const waiter = findNextWaiter();
      if (!waiter) break;
      waiters.delete(waiter);
      slot.leaseKind = waiter.kind;
      waiter.resolve(slot);
    }
    while (countMissingConnections() > 0) void growPool();
  }

  async function acquireSlot(kind: LeaseKind, signal?: AbortSignal): Promise<Slot> {
    throwIfAborted(signal);
    if (isClosed) throw new RemoteError("connection-lost");
    const waiter: Waiter = { ...pDefer<Slot>(), kind };
    function cancelWaiter(): void {
      waiters.delete(waiter);
      waiter.reject(new RemoteError("cancelled"));
    }
    signal?.addEventListener("abort", cancelWaiter);
    waiters.add(waiter);
    serveWaiters();
    return waiter.promise.finally(() => signal?.removeEventListener("abort", cancelWaiter));
  }

  async function withConnection<T>(kind: LeaseKind, operation: LeaseOperation<T>, signal?: AbortSignal): Promise<T> {
    const slot = await acquireSlot(kind, signal);
    let isReleased = false;
    function releaseOnce(): void {
      if (isReleased) return;
      isReleased = true;
      releaseSlot(slot);
    }
    function releaseEarly(): void {
      if (slot.connection.canPipeline) releaseOnce();
    }
    return operation(slot.connection, releaseEarly).finally(releaseOnce);
  }

  if (!firstConnection.closeReason) addConnection(firstConnection);
  return { withConnection, close: () => close() };
}
