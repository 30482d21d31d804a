import type { ReactNode } from "react";
import { ChangePasswordScreen } from "@/components/sync/change-password-screen";

export default function ChangePasswordRoute(): ReactNode {
  return <ChangePasswordScreen />;
}
