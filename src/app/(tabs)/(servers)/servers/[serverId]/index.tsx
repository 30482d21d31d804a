import type { ReactNode } from "react";
import { BrowserScreen } from "@/components/browser/browser-screen";
import { RouteServer } from "@/components/servers/route-server";

export default function BrowserRoute(): ReactNode {
  return <RouteServer>{(server) => <BrowserScreen key={server.id} server={server} />}</RouteServer>;
}
