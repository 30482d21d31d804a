import * as z from "zod/mini";
import { parseAddress } from "./parse-address";
import {
  type Credential,
  getDefaultPort,
  MAX_NAME_LENGTH,
  MAX_PORT,
  type ServerSettings,
  serverSchema,
} from "./server";

export const ANONYMOUS_USERNAME = "anonymous";
/** RFC 1635 asks for an email address; this conventional one identifies nobody. */
export const ANONYMOUS_PASSWORD = "anonymous@example.com";

// "web1.example.com", "192.0.2.1" or "fe80::1%en0"
export const HOST_PATTERN = /^([^\s:/@[\]]+|[\da-f]*:[\da-f]*:[\da-f:.]*(%\w+)?)$/i;

/** The messages of `createServerFormSchema`. */
export type ServerFormError =
  | "nameTooLong"
  | "hostRequired"
  | "hostInvalid"
  | "portInvalid"
  | "usernameRequired"
  | "passwordRequired"
  | "keyRequired";

const fieldsSchema = z.object({
  name: z.string().check(z.trim(), z.maxLength(MAX_NAME_LENGTH, "nameTooLong")),
  host: z.string().check(z.trim(), z.minLength(1, "hostRequired"), z.regex(HOST_PATTERN, "hostInvalid")),
  port: z.string().check(
    z.trim(),
    z.refine((port) => /^[1-9]\d*$/.test(port) && Number(port) <= MAX_PORT, "portInvalid"),
  ),
  protocol: serverSchema.shape.protocol,
  ftpsMode: z.enum(["explicit", "implicit"]),
  username: z.string().check(z.trim(), z.minLength(1, "usernameRequired")),
  authMethod: serverSchema.shape.authMethod,
  password: z.string(),
  privateKey: z.string(),
  asksForPassword: z.boolean(),
  passiveMode: z.boolean(),
  initialPath: z.string().check(z.trim()),
  group: z.string().check(z.trim()),
  /** Empty for a direct connection. */
  jumpServerId: z.string(),
  allowsLegacyAlgorithms: z.boolean(),
});

export type ServerForm = z.infer<typeof fieldsSchema>;

export function getLoginMethod(
  form: Pick<ServerForm, "protocol" | "authMethod" | "username" | "asksForPassword">,
): "key" | "password" | "prompt" | "anonymous" {
  if (form.protocol === "sftp" && form.authMethod === "key") return "key";
  if (form.protocol !== "sftp" && form.username === ANONYMOUS_USERNAME) return "anonymous";
  return form.asksForPassword ? "prompt" : "password";
}

/** `requiresSecret` is false for a server that has none yet, such as an imported one, so that it stays editable. */
export function createServerFormSchema(requiresSecret: boolean): typeof fieldsSchema {
  if (!requiresSecret) return fieldsSchema;
  return fieldsSchema.check(
    z.refine((form) => getLoginMethod(form) !== "password" || form.password !== "", {
      path: ["password"],
      error: "passwordRequired",
    }),
    z.refine((form) => getLoginMethod(form) !== "key" || form.privateKey !== "", {
      path: ["privateKey"],
      error: "keyRequired",
    }),
  );
}

export function toServerForm(settings: ServerSettings, credential: Credential): ServerForm {
  return {
    ...settings,
    port: String(settings.port),
    ftpsMode: settings.ftpsMode ?? "explicit",
    jumpServerId: settings.jumpServerId ?? "",
    password: credential.password ?? "",
    privateKey: credential.privateKey ?? "",
  };
}

function getCredential(form: ServerForm): Credential {
  const credentials = {
    key: { privateKey: form.privateKey || undefined },
    password: { password: form.password || undefined },
    anonymous: { password: form.password || ANONYMOUS_PASSWORD },
    prompt: {},
  };
  return credentials[getLoginMethod(form)];
}

/** Converts a valid form, and resets the fields that its protocol does not use. */
export function fromServerForm(form: ServerForm): {
  settings: Omit<ServerSettings, "bookmarks">;
  credential: Credential;
} {
  const { host, protocol, username, initialPath, group } = form;
  const isSftp = protocol === "sftp";
  const loginMethod = getLoginMethod(form);
  return {
    credential: getCredential(form),
    settings: {
      name: form.name || host.slice(0, MAX_NAME_LENGTH),
      host,
      port: Number(form.port),
      protocol,
      ftpsMode: protocol === "ftps" ? form.ftpsMode : undefined,
      username,
      authMethod: loginMethod === "key" ? "key" : "password",
      asksForPassword: loginMethod === "prompt",
      passiveMode: protocol !== "ftp" || form.passiveMode,
      initialPath,
      group,
      jumpServerId: isSftp && form.jumpServerId ? form.jumpServerId : undefined,
      allowsLegacyAlgorithms: isSftp && form.allowsLegacyAlgorithms,
    },
  };
}

/** Changes the protocol or the FTPS mode. A default port follows; a custom one stays. */
export function applyProtocol(
  form: ServerForm,
  changes: Partial<Pick<ServerForm, "protocol" | "ftpsMode">>,
): ServerForm {
  const { protocol = form.protocol, ftpsMode = form.ftpsMode } = changes;
  const hasDefaultPort = form.port === String(getDefaultPort(form.protocol, form.ftpsMode));
  return { ...form, protocol, ftpsMode, port: hasDefaultPort ? String(getDefaultPort(protocol, ftpsMode)) : form.port };
}

/** Distributes an address such as "deploy@web1.example.com:2222" from the host field over the form. */
export function applyHostAddress(form: ServerForm): ServerForm {
  const address = parseAddress(form.host);
  if (!address) return form;
  const presentParts = Object.entries(address).filter(([, value]) => value !== undefined);
  return { ...applyProtocol(form, address), ...Object.fromEntries(presentParts) };
}
