import "@/adapters/polyfills";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createNativeServices } from "@/adapters/native-services";
import { AppRoot } from "@/app-root";

const services = createNativeServices();
registerRootComponent(() => <AppRoot services={services} />);
