import "@/adapters/polyfills";
import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { defineTransferTask } from "@/adapters/background/background-task";
import { createNativeServices } from "@/adapters/native-services";
import { AppRoot } from "@/app-root";
import { getStores } from "@/stores/stores";
import { createFakeBilling } from "./fakeBilling";

globalThis.fakeBilling = createFakeBilling(AsyncStorage);
const services = { ...createNativeServices(), billing: globalThis.fakeBilling };
defineTransferTask(async (expiration) => (await getStores(services)).backgroundTransfers.runTask(expiration));
registerRootComponent(() => <AppRoot services={services} />);
