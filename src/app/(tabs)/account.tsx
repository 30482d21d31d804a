import type { ReactNode } from "react";
import { AccountScreen } from "@/components/account/account-screen";

export default function AccountRoute(): ReactNode {
  return <AccountScreen />;
}
