import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";

type ModalKind = "sheet" | "dialog";

const openModalCounts = createStore<Record<ModalKind, number>>(() => ({ sheet: 0, dialog: 0 }));

/** Counts the calling component as an open modal while it is mounted. */
export function useModalRegistration(kind: ModalKind): void {
  useLayoutEffect(() => {
    openModalCounts.setState((counts) => ({ [kind]: counts[kind] + 1 }));
    return () => openModalCounts.setState((counts) => ({ [kind]: counts[kind] - 1 }));
  }, [kind]);
}

/** Hides `children` from screen readers while a modal of `kind` is open. Android ignores aria-modal. */
export function ModalBackground({ kind, children }: { kind: ModalKind; children: ReactNode }): ReactNode {
  const isCovered = useStore(openModalCounts, (counts) => counts[kind] > 0);
  return (
    // A collapsable view would move its native children to a new parent whenever aria-hidden changes.
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
