// The app's own protocol code on Node's sockets and crypto, for the RPC proxy, the tests and the benchmark.
import crypto from "node:crypto";
import { createKeyService } from "@/core/keys/key-service";
import { createConnectRemote } from "@/core/remote/connect-remote";
import { nodeSockets } from "./node-sockets";

export const connectRemote = createConnectRemote({ sockets: nodeSockets, crypto });
export const keys = createKeyService(crypto);
