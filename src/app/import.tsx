import type { ReactNode } from "react";
import { ImportScreen } from "@/components/import/import-screen";

export default function ImportRoute(): ReactNode {
  return <ImportScreen />;
}
