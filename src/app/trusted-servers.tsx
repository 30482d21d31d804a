import type { ReactNode } from "react";
import { TrustedServersScreen } from "@/components/account/trusted-servers-screen";

export default function TrustedServersRoute(): ReactNode {
  return <TrustedServersScreen />;
}
