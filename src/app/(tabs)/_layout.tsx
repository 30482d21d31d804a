import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/shell/tab-bar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="(servers)" />
      <Tabs.Screen name="transfers" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
