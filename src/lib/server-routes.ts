import { router } from "expo-router";
import { encodePathParameter } from "./path-parameter";

export function openServerEditor(serverId: string): void {
  router.push({ pathname: "/server-editor", params: { editedServerId: serverId } });
}

export function openBrowser(serverId: string): void {
  router.push({ pathname: "/servers/[serverId]", params: { serverId } });
}

export function openEditor(serverId: string, path: string): void {
  router.push({ pathname: "/servers/[serverId]/editor", params: { serverId, file: encodePathParameter(path) } });
}

export function openConsole(serverId: string, directory?: string): void {
  router.push({
    pathname: "/servers/[serverId]/console",
    params: { serverId, directory: directory && encodePathParameter(directory) },
  });
}

export function openProcesses(serverId: string, directory?: string): void {
  router.push({
    pathname: "/servers/[serverId]/processes",
    params: { serverId, directory: directory && encodePathParameter(directory) },
  });
}
