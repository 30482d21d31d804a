import { once } from "node:events";
import net from "node:net";
import { createInterface } from "node:readline";
import { nodeSockets } from "@dev/node/node-sockets";
import { connectFtp } from "@/core/ftp/ftp-client";
import type { ConnectOptions, Endpoint } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";

const HOST = "127.0.0.1";

export interface CommandContext {
  argument: string;
  /** The argument of the last CWD that this connection accepted. */
  workingDirectory: string;
  /** Listens for one data connection and returns its port. */
  openDataPort(): Promise<number>;
  /** Sends reply 150 and returns the data connection. */
  acceptData(): Promise<net.Socket>;
  /** Sends reply 150, then `content` as the whole data stream, and returns reply 226. */
  sendData(content: string): Promise<string>;
}

/** Returns the final reply. */
type CommandHandler = (context: CommandContext) => string | Promise<string>;

/** An FTP server without files or TLS. A test overrides the handlers of the commands that it is about. */
export interface ScriptedFtpServer {
  port: number;
  /** By verb. "GREETING" answers a new connection. */
  handlers: Partial<Record<string, CommandHandler>>;
  receivedCommands: string[];
  /** `stop` closes the client. */
  connect(overrides?: Partial<ConnectOptions>, endpoint?: Partial<Endpoint>): Promise<RemoteClient>;
  /** Sends `reply` on each control connection, and resolves when the client has closed them. */
  disconnectClients(reply: string): Promise<void>;
  stop(): Promise<void>;
}

const DEFAULT_HANDLERS: ScriptedFtpServer["handlers"] = {
  GREETING: () => "220 Ready",
  USER: () => "331 Password required",
  PASS: () => "230 Logged in",
  TYPE: () => "200 OK",
  NOOP: () => "200 OK",
  PWD: () => '257 "/"',
  CWD: ({ argument }) => (argument === "/" ? "250 OK" : "550 Failed"),
  EPSV: async ({ openDataPort }) => `229 Entering Extended Passive Mode (|||${await openDataPort()}|)`,
  LIST: ({ sendData }) => sendData(""),
};

export async function startScriptedFtpServer(): Promise<ScriptedFtpServer> {
  const handlers = { ...DEFAULT_HANDLERS };
  const receivedCommands: string[] = [];
  const controlSockets = new Set<net.Socket>();
  const cleanups: (() => unknown)[] = [];

  async function listen(onConnection: (socket: net.Socket) => void): Promise<number> {
    const listener = net.createServer({ noDelay: true }, (socket) => {
      cleanups.push(() => socket.destroy());
      onConnection(socket.on("error", () => socket.destroy()));
    });
    cleanups.push(() => listener.close());
    await once(listener.listen(0, HOST), "listening");
    return (listener.address() as net.AddressInfo).port;
  }

  function serveConnection(socket: net.Socket): void {
    let dataSocket: Promise<net.Socket>;
    const context: Omit<CommandContext, "argument"> = {
      workingDirectory: "/",
      openDataPort: () =>
        new Promise((resolvePort) => {
          dataSocket = new Promise((resolveSocket) => resolvePort(listen(resolveSocket)));
        }),
      acceptData() {
        socket.write("150 Opening data connection\r\n");
        return dataSocket;
      },
      async sendData(content) {
        (await context.acceptData()).end(content);
        return "226 Transfer complete";
      },
    };

    async function answerCommand(command: string): Promise<void> {
      const [verb] = command.split(" ");
      receivedCommands.push(command);
      const argument = command.slice(verb.length + 1);
      const reply = await handlers[verb]?.({ ...context, argument });
      if (verb === "CWD" && reply?.startsWith("2")) context.workingDirectory = argument;
      socket.write(`${reply ?? "500 Unknown command"}\r\n`);
    }

    controlSockets.add(socket.on("close", () => controlSockets.delete(socket)));
    createInterface({ input: socket, crlfDelay: Number.POSITIVE_INFINITY })
      .on("line", answerCommand)
      .on("error", () => socket.destroy());
    void answerCommand("GREETING");
  }

  const port = await listen(serveConnection);
  return {
    port,
    handlers,
    receivedCommands,
    async connect(overrides, endpoint) {
      const client = await connectFtp(nodeSockets, {
        endpoint: { ...DEFAULT_SERVER_SETTINGS, protocol: "ftp", host: HOST, port, username: "user", ...endpoint },
        credential: { password: "secret" },
        verifyIdentity: () => Promise.resolve(),
        answerChallenge: () => Promise.resolve([]),
        ...overrides,
      });
      cleanups.unshift(client.close);
      return client;
    },
    async disconnectClients(reply) {
      const closings = [...controlSockets].map(
        (socket) => new Promise((resolve) => socket.on("close", resolve).end(`${reply}\r\n`)),
      );
      await Promise.all(closings);
    },
    async stop() {
      for (const cleanup of cleanups) await cleanup();
    },
  };
}
