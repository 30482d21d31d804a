import type { LocalFiles } from "@/core/files/local-files";
import type { RemoteClient } from "@/core/remote/remote-client";

export async function duplicateFile(_client: RemoteClient, _localFiles: LocalFiles, _path: string): Promise<void> {}
