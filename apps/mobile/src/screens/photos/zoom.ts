/** How far a picture is enlarged and moved within its frame. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Zoom {
  scale: number;
  /** From the middle of the frame to the middle of the picture. */
  offset: Point;
  frame: Size;
  /** Only its proportions count. Null until it has loaded. */
  picture: Size | null;
  /** Midway between the fingers of a pinch, from the frame's top left. */
  fingers: Point | null;
}

export type ZoomAction =
  | { type: "note"; facts: Partial<Pick<Zoom, "frame" | "picture" | "fingers">> }
  | { type: "pinch"; factor: number }
  | { type: "drag"; by: Point }
  | { type: "toggle"; at: Point | null };

const MAX_SCALE = 6;
const TOGGLED_SCALE = 3;

export const NO_ZOOM: Zoom = {
  scale: 1,
  offset: { x: 0, y: 0 },
  frame: { width: 0, height: 0 },
  picture: null,
  fingers: null,
};

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** The picture's edge never comes further in than the frame's. */
function moveTo(zoom: Zoom, { x, y }: Point): Zoom {
  const { frame, scale } = zoom;
  const picture = zoom.picture ?? frame;
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height) || 0;
  const within = (offset: number, side: keyof Size): number => {
    const spare = (picture[side] * fit * scale - frame[side]) / 2;
    return spare > 0 ? clamp(offset, -spare, spare) : 0;
  };
  return { ...zoom, offset: { x: within(x, "width"), y: within(y, "height") } };
}

/** Whatever is at `anchor` stays there. */
function scaleTo(zoom: Zoom, wanted: number, anchor: Point | null): Zoom {
  const { frame, offset } = zoom;
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  const x = anchor ? anchor.x - frame.width / 2 : 0;
  const y = anchor ? anchor.y - frame.height / 2 : 0;
  return moveTo({ ...zoom, scale }, { x: x + (offset.x - x) * growth, y: y + (offset.y - y) * growth });
}

export function zoomReducer(zoom: Zoom, action: ZoomAction): Zoom {
  switch (action.type) {
    case "note":
      return moveTo({ ...zoom, ...action.facts }, zoom.offset);
    case "pinch":
      return scaleTo(zoom, zoom.scale * action.factor, zoom.fingers);
    case "drag":
      return moveTo(zoom, { x: zoom.offset.x + action.by.x, y: zoom.offset.y + action.by.y });
    case "toggle":
      return scaleTo(zoom, zoom.scale > 1 ? 1 : TOGGLED_SCALE, action.at);
  }
}
