// POSIX paths on the server. Only "/" separates components; a backslash is an ordinary character.

export function joinPath(directory: string, name: string): string {
  return directory.endsWith("/") ? `${directory}${name}` : `${directory}/${name}`;
}

export function splitPath(path: string): string[] {
  return path.split("/").filter((component) => component !== "");
}

export function getBaseName(path: string): string {
  return splitPath(path).at(-1) ?? "/";
}

export function getParentPath(path: string): string {
  return `/${splitPath(path).slice(0, -1).join("/")}`;
}

/** Makes `path` absolute against `baseDirectory` and removes "." and ".." lexically. */
export function toAbsolutePath(baseDirectory: string, path: string): string {
  const components: string[] = [];
  for (const component of splitPath(path.startsWith("/") ? path : joinPath(baseDirectory, path))) {
    if (component === "..") components.pop();
    else if (component !== ".") components.push(component);
  }
  return `/${components.join("/")}`;
}

/** Reports whether `path` is `directory` or lies below it. */
export function isWithinDirectory(directory: string, path: string): boolean {
  return path === directory || path.startsWith(joinPath(directory, ""));
}

/** Reports whether `name` addresses exactly one child of a directory. */
export function isValidEntryName(name: string): boolean {
  return name !== "" && name !== "." && name !== ".." && !name.includes("/") && !name.includes("\0");
}

/** Splits "site.tar.gz" into "site" and ".tar.gz". The leading dot of ".htaccess" does not start an extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const extension = /(?!^)(\.tar)?\.[^.]+$/.exec(name)?.[0] ?? "";
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns the first of "logo.png", "logo (1).png", "logo (2).png", ... for which `isTaken` is false. */
export async function findAvailableName(
  name: string,
  isTaken: (candidate: string) => boolean | Promise<boolean>,
  isDirectory = false,
): Promise<string> {
  const { stem, extension } = isDirectory ? { stem: name, extension: "" } : splitExtension(name);
  let candidate = name;
  for (let copyNumber = 1; await isTaken(candidate); copyNumber++) candidate = `${stem} (${copyNumber})${extension}`;
  return candidate;
}
