/* A covered screen keeps its layout on a phone. Without one, its list measures each row as empty and mounts them all. */
[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: the navigator sets display in an inline style. */
  display: flex !important;
  visibility: hidden;
}
