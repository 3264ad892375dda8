import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const LONGEST_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Always encodes afresh, whatever the file is called, so that a HEIC picture reaches the server as a JPEG. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const resources: { release(): void }[] = [];
  try {
    const context = ImageManipulator.manipulate(uri);
    resources.push(context);
    let image = await context.renderAsync();
    resources.push(image);
    const { width, height } = image;
    const scale = LONGEST_EDGE_PX / Math.max(width, height);
    if (scale < 1) {
      const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
      image = await context.resize({ width: scaled(width), height: scaled(height) }).renderAsync();
      resources.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (cause) {
    throw new Error("That picture could not be read. Take it again, or choose another.", { cause });
  } finally {
    for (const resource of resources) resource.release();
  }
}
