// JSON with tagged objects for the values that JSON lacks. JSON keeps the lone surrogates of lossless UTF-8 strings.
import { toBuffer } from "@/core/encoding/buffer";
import { LocalFileError } from "@/core/files/local-files";
import { KeyError } from "@/core/keys/key-error";
import { RemoteError } from "@/core/remote/remote-error";
import { StorageError } from "@/core/storage/storage-error";

export type AnyFunction = (...args: unknown[]) => unknown;

type TaggedValue =
  | { $type: "function"; functionId: number }
  | { $type: "bytes"; base64: string }
  | { $type: "error"; properties: { name: string } }
  | { $type: "signal"; isAborted: boolean; subscribe(onAbort: () => void): void };

const ERROR_CLASSES: Partial<Record<string, { prototype: Error }>> = {
  KeyError,
  LocalFileError,
  RemoteError,
  StorageError,
};

// The browser's Buffer is a JavaScript polyfill, which is far slower than its built-in base64 methods.
function encodeBase64(bytes: Uint8Array): string {
  return bytes.toBase64 ? bytes.toBase64() : toBuffer(bytes).toString("base64");
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.fromBase64 ? Uint8Array.fromBase64(base64) : Buffer.from(base64, "base64");
}

function tagValue(value: unknown, exportFunction: (value: AnyFunction) => number): TaggedValue | undefined {
  if (typeof value === "function") return { $type: "function", functionId: exportFunction(value as AnyFunction) };
  if (value instanceof Uint8Array) return { $type: "bytes", base64: encodeBase64(value) };
  if (value instanceof Error)
    return { $type: "error", properties: Object.assign({ message: value.message }, value, { name: value.name }) };
  if (value instanceof AbortSignal) {
    const subscribe = (onAbort: () => void): void =>
      value.aborted ? onAbort() : value.addEventListener("abort", () => void onAbort());
    return { $type: "signal", isAborted: value.aborted, subscribe };
  }
  return undefined;
}

function restoreValue(value: TaggedValue, importFunction: (functionId: number) => AnyFunction): unknown {
  switch (value.$type) {
    case "function":
      return importFunction(value.functionId);
    case "bytes":
      return decodeBase64(value.base64);
    case "error":
      return Object.setPrototypeOf(
        Object.assign(new Error(), value.properties),
        (ERROR_CLASSES[value.properties.name] ?? Error).prototype,
      );
    case "signal": {
      const controller = new AbortController();
      if (value.isAborted) controller.abort();
      else value.subscribe(() => controller.abort());
      return controller.signal;
    }
  }
}

export function encodeMessage(message: unknown, exportFunction: (value: AnyFunction) => number): string {
  function encodeValue(value: unknown): unknown {
    const encodable = tagValue(value, exportFunction) ?? value;
    if (Array.isArray(encodable)) return encodable.map(encodeValue);
    if (typeof encodable !== "object" || encodable === null) return encodable;
    return Object.fromEntries(Object.entries(encodable).map(([key, child]) => [key, encodeValue(child)]));
  }
  // A replacer function would run only after Buffer's toJSON has expanded each byte to a number.
  return JSON.stringify(encodeValue(message));
}

export function decodeMessage(json: string, importFunction: (functionId: number) => AnyFunction): unknown {
  // A reviver takes hundreds of milliseconds for a large listing, which has no tagged value.
  if (!json.includes('"$type"')) return JSON.parse(json);
  return JSON.parse(json, (_key, value) => (value?.$type ? restoreValue(value, importFunction) : value));
}
