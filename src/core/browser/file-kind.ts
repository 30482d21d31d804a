const EXTENSIONS_BY_KIND = {
  image: ["png", "jpg", "jpeg", "gif", "webp", "avif", "bmp", "ico", "heic"],
  archive: ["zip", "gz", "tgz", "tar", "bz2", "xz", "zst", "7z", "rar"],
  media: ["mp4", "mov", "webm", "mkv", "mp3", "wav", "ogg", "m4a"],
  document: ["pdf", "doc", "docx", "xls", "xlsx", "ppt", "pptx", "odt", "ods"],
  config: ["conf", "cnf", "ini", "env", "htaccess", "toml", "yml", "yaml", "service"],
  data: ["json", "xml", "csv", "sql", "lock"],
  code: [
    "js",
    "mjs",
    "cjs",
    "jsx",
    "ts",
    "tsx",
    "php",
    "html",
    "htm",
    "css",
    "scss",
    "py",
    "rb",
    "go",
    "sh",
    "vue",
    "svg",
  ],
};

export type FileKind = keyof typeof EXTENSIONS_BY_KIND | "text";

const KINDS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_KIND).flatMap(([kind, extensions]) =>
    extensions.map((extension) => [extension, kind as FileKind] as const),
  ),
);

export function getFileKind(name: string): FileKind {
  return KINDS_BY_EXTENSION.get(/\.([^.]+)$/.exec(name)?.[1].toLowerCase() ?? "") ?? "text";
}
