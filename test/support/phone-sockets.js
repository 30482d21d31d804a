// Builds the phone's socket adapter on the stand-in native module, for tests that run in Node.
jest.mock("react-native", () => ({
  NativeModules: {},
  NativeEventEmitter: jest.fn((nativeModule) => nativeModule.events),
}));
jest.mock("react-native-quick-base64", () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString("base64"),
  toByteArray: (base64) => new Uint8Array(Buffer.from(base64, "base64")),
}));

const { NativeModules } = require("react-native");
const { createNativeSockets } = require("@/adapters/sockets/native-sockets");
const { createNativeTcpStandIn } = require("../fakes/native-tcp-module");

function createPhoneSockets(platform) {
  const standIn = createNativeTcpStandIn(platform);
  NativeModules.TcpSockets = standIn.module;
  return { ...standIn, sockets: createNativeSockets() };
}

module.exports = { createPhoneSockets };
