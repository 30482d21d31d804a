import { createBirpc } from "birpc";
import { RemoteError } from "@/core/remote/remote-error";
import type { Services } from "@/services/services";
import { type AnyFunction, decodeMessage, encodeMessage } from "./rpc-codec";

/** The services that need TCP or Node's crypto. */
export type ProxiedServices = Pick<Services, "connectRemote" | "keys">;

interface PeerFunctions {
  getServices(): ProxiedServices | undefined;
  invokeFunction(functionId: number, args: unknown[]): unknown;
  releaseFunction(functionId: number): void;
}

interface MessageSocket {
  send(message: string): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  addEventListener(type: "close", listener: () => void): void;
}

/** One end of the RPC link. A function in an argument or a result is passed by reference and becomes asynchronous. */
export function createRpcPeer(
  socket: MessageSocket,
  services?: ProxiedServices,
): { getRemoteServices(): Promise<ProxiedServices | undefined> } {
  const exportedFunctions = new Map<number, AnyFunction>();
  let nextFunctionId = 0;
  const importedFunctions = new FinalizationRegistry<number>((functionId) => {
    if (!rpc.$closed) void rpc.releaseFunction.asEvent(functionId);
  });

  function exportFunction(localFunction: AnyFunction): number {
    exportedFunctions.set(nextFunctionId, localFunction);
    return nextFunctionId++;
  }

  function importFunction(functionId: number): AnyFunction {
    function invokeRemotely(...args: unknown[]): Promise<unknown> {
      const result = rpc.invokeFunction(functionId, args);
      // Callers of a callback that returns void do not handle a rejection.
      result.catch(() => undefined);
      return result;
    }
    importedFunctions.register(invokeRemotely, functionId);
    return invokeRemotely;
  }

  const rpc = createBirpc<PeerFunctions, PeerFunctions>(
    {
      getServices: () => services,
      invokeFunction: (functionId, args) => exportedFunctions.get(functionId)?.(...args),
      releaseFunction: (functionId) => exportedFunctions.delete(functionId),
    },
    {
      post: (message) => socket.send(message),
      on: (listener) => socket.addEventListener("message", (event) => listener(event.data)),
      serialize: (message) => encodeMessage(message, exportFunction),
      deserialize: (json) => decodeMessage(json, importFunction),
      timeout: -1,
    },
  );
  socket.addEventListener("close", () =>
    rpc.$close(new RemoteError("connection-lost", { details: "The RPC link closed" })),
  );
  return { getRemoteServices: () => rpc.getServices() };
}
