import type { ReactNode } from "react";
import { LanguageScreen } from "@/components/account/language-screen";

export default function LanguageRoute(): ReactNode {
  return <LanguageScreen />;
}
