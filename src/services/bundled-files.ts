/** Large text files that ship beside the JavaScript bundle. The scripts write them to assets/generated. */
export type BundledFileName = "editor.html" | "terminal.html" | "password-dictionary.db";

export type ReadBundledFile = (fileName: BundledFileName) => Promise<string>;
