import type { Photo } from "@concrete/domain";
import { type Dispatch, type ReactElement, useMemo, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";

import { IconAction } from "../../components";
import { colors, space } from "../../theme";
import { PhotoImage } from "./PhotoImage";
import { NO_ZOOM, type ZoomAction, zoomReducer } from "./zoom";

const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  /** 1 asks for the next photo, and -1 for the one before. */
  onSwipe: (step: number) => void;
}

function gesturesFor(
  dispatch: Dispatch<ZoomAction>,
  isZoomed: boolean,
  onSwipe: ZoomablePhotoProps["onSwipe"],
): ComposedGesture {
  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    // A pinch's own focal point is measured from the window in a browser, and from the view on a phone.
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) dispatch({ type: "note", facts: { fingers: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 } } });
    })
    .onChange(({ scaleChange }) => dispatch({ type: "pinch", factor: scaleChange }));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => dispatch({ type: "drag", by: { x: changeX, y: changeY } }));
  const swipe = Gesture.Pan()
    .withTestId("swipe")
    .enabled(!isZoomed)
    .maxPointers(1)
    .onEnd(({ translationX: across, translationY: down }, finished) => {
      if (finished && Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down)))
        onSwipe(-Math.sign(across));
    });
  const doubleTap = Gesture.Tap()
    .withTestId("double-tap")
    .numberOfTaps(2)
    .maxDistance(space.target)
    .onEnd(({ x, y }, finished) => finished && dispatch({ type: "toggle", at: { x, y } }));
  return Gesture.Simultaneous(...[pinch, drag, swipe, doubleTap].map((gesture) => gesture.runOnJS(true)));
}

/** One photo, which a pinch, a double tap or the button enlarges. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactElement {
  const [{ scale, offset }, dispatch] = useReducer(zoomReducer, NO_ZOOM);
  const isZoomed = scale > 1;
  const gestures = useMemo(() => gesturesFor(dispatch, isZoomed, onSwipe), [isZoomed, onSwipe]);
  const image = useMemo(
    () => (
      <PhotoImage
        photo={photo}
        size="full"
        onLoad={(picture) => dispatch({ type: "note", facts: { picture } })}
        style={styles.picture}
      />
    ),
    [photo],
  );
  const transform = [{ translateX: offset.x }, { translateY: offset.y }, { scale }];
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => dispatch({ type: "note", facts: { frame: nativeEvent.layout } })}
          style={styles.frame}
        >
          <View testID="zoomed-photo" style={[styles.fill, { transform }]}>
            {image}
          </View>
        </View>
      </GestureDetector>
      <IconAction
        icon={isZoomed ? "zoom-out" : "zoom-in"}
        label={isZoomed ? "Zoom out" : "Zoom in"}
        color={colors.onNavy}
        onPress={() => dispatch({ type: "toggle", at: null })}
        style={styles.zoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: "hidden" },
  picture: { flex: 1, borderRadius: 0, backgroundColor: colors.photoBackdrop },
  zoom: { position: "absolute", right: 8, bottom: 8, backgroundColor: colors.photoBar },
});
