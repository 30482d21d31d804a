import { memo, type ReactNode } from "react";

/** Keeps its previous children while `isFrozen`. */
export const Frozen = memo(
  ({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);
