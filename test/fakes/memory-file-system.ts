import type { RemoteEntry, RemoteEntryType } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { getBaseName, getParentPath, isWithinDirectory, joinPath, toAbsolutePath } from "@/core/remote/remote-path";

const DEFAULT_MODES = { file: 0o644, directory: 0o755, symlink: 0o777, other: 0o644 };

export interface MemoryNode {
  type: RemoteEntryType;
  /** The target, for a link. */
  content: Buffer;
  mode: number;
  modifiedAt: number;
  owner: string;
  group: string;
}

export function createNode(type: RemoteEntryType, content: Uint8Array | string = ""): MemoryNode {
  return {
    type,
    content: Buffer.from(content),
    mode: DEFAULT_MODES[type],
    modifiedAt: Date.now(),
    owner: "1000",
    group: "1000",
  };
}

/** A POSIX-like file tree. Only the owner's permission bits apply. */
export class MemoryFileSystem {
  readonly nodes = new Map([["/", createNode("directory")]]);

  /** Also creates missing parent directories. */
  addNode(path: string, node: MemoryNode): MemoryNode {
    if (!this.nodes.has(getParentPath(path))) this.addDirectory(getParentPath(path));
    this.nodes.set(path, node);
    return node;
  }

  addDirectory(path: string): MemoryNode {
    return this.addNode(path, createNode("directory"));
  }

  addFile(path: string, content: Uint8Array | string = ""): MemoryNode {
    return this.addNode(path, createNode("file", content));
  }

  addLink(path: string, target: string): MemoryNode {
    return this.addNode(path, createNode("symlink", target));
  }

  readText(path: string): string {
    return this.getNode(this.resolvePath(path)).content.toString();
  }

  /** Follows links in all components but the last. */
  resolveParent(path: string): string {
    return path === "/" ? path : joinPath(this.resolvePath(getParentPath(path)), getBaseName(path));
  }

  resolvePath(path: string): string {
    const nodePath = this.resolveParent(path);
    const node = this.nodes.get(nodePath);
    if (node?.type !== "symlink") return nodePath;
    return this.resolvePath(toAbsolutePath(getParentPath(nodePath), node.content.toString()));
  }

  getNode(nodePath: string, requiredModeBits = 0): MemoryNode {
    const node = this.nodes.get(nodePath);
    if (!node) throw new RemoteError("not-found", { path: nodePath });
    if ((node.mode & requiredModeBits) !== requiredModeBits)
      throw new RemoteError("permission-denied", { path: nodePath });
    return node;
  }

  getEntry(path: string, nodePath: string): RemoteEntry {
    const { content, ...attributes } = this.getNode(nodePath);
    return { ...attributes, name: getBaseName(path), path, size: content.length };
  }

  getChildPaths(directory: string): string[] {
    return [...this.nodes.keys()].filter((path) => path !== "/" && getParentPath(path) === directory);
  }

  moveTree(sourcePath: string, destinationPath: string): void {
    this.getNode(sourcePath);
    for (const [path, node] of [...this.nodes]) {
      if (!isWithinDirectory(sourcePath, path)) continue;
      this.nodes.delete(path);
      this.nodes.set(destinationPath + path.slice(sourcePath.length), node);
    }
  }
}
