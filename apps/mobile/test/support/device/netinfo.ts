/** The native side of netinfo. Only Android adds a verdict on the internet (ConnectivityReceiver.java). */
import type * as ReactNative from "react-native";

import { isAndroid } from "./native-module";

let link = { isConnected: true, hasInternet: true };

function currentState(): object {
  const { isConnected, hasInternet } = link;
  return {
    type: isConnected ? "wifi" : "none",
    isConnected,
    ...(isAndroid && { isInternetReachable: hasInternet }),
  };
}

export function setOnline(isConnected: boolean, { hasInternet = isConnected } = {}): void {
  link = { isConnected, hasInternet };
  // Looked up each time, because a relaunched app has a new one.
  const { DeviceEventEmitter } = require("react-native") as typeof ReactNative;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", currentState());
}

export const netInfoModule = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => currentState(),
};
