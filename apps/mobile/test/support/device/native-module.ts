/** What the fakes of Expo's native modules share. */
import { Platform } from "react-native";

interface Emitter {
  emit(event: string, payload?: unknown): void;
  addListener(event: string, listener: (payload: never) => void): { remove(): void };
  removeAllListeners(event: string): void;
}

/** The base classes that the native runtime installs. */
export const { NativeModule, SharedObject } = (
  globalThis as unknown as { expo: Record<"NativeModule" | "SharedObject", new () => Emitter> }
).expo;

export const isAndroid = Platform.OS === "android";

export function nativeModule<Members extends object>(members: Members): Emitter & Members {
  return Object.assign(new NativeModule(), { __expo_module_name__: "fake" }, members);
}

export function permission(granted: boolean): { granted: boolean; status?: string } {
  return { granted, status: granted ? "granted" : "denied" };
}
