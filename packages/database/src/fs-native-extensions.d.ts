declare module "fs-native-extensions" {
  /** Takes an exclusive lock, which lasts until the descriptor is closed. False when another holds it. */
  export function tryLock(descriptor: number): boolean;
}
