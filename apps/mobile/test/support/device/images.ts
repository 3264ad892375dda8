/** Stands in for expo-image-manipulator. A picture is a line of text, such as "heic 4032x3024". */
import { disk } from "./file-system";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };
export const PICKED_URI = "file:///cache/picked.jpg";

let savedCount = 0;

export function putPicture(uri: string, picture: string): string {
  disk.set(
    uri,
    Uint8Array.from(picture, (letter) => letter.charCodeAt(0)),
  );
  return uri;
}

export function pictureIn(bytes: Uint8Array | undefined): string {
  return String.fromCharCode(...(bytes ?? []));
}

function manipulate(uri: string): object {
  const [, width, height] = / (\d+)x(\d+)$/.exec(pictureIn(disk.get(uri))) ?? [];
  let size = { width: Number(width), height: Number(height) };
  const context = {
    release: () => undefined,
    resize(to: typeof size) {
      size = to;
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error("Could not load the image");
      const rendered = size;
      return {
        ...rendered,
        release: () => undefined,
        saveAsync: async ({ format }: { format: string }) => ({
          uri: putPicture(
            `file:///cache/saved-${++savedCount}`,
            `${format} ${rendered.width}x${rendered.height}`,
          ),
        }),
      };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
