import { capitalise, type Photo } from "@concrete/domain";
import { Image } from "expo-image";
import { type ReactElement, useCallback, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { create } from "zustand";

import type { PhotoSize } from "../../api/jobs";
import { ActionButton, AppText, Icon, Panel } from "../../components";
import { useOnline } from "../../hooks/useConnection";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { colors, radii } from "../../theme";

interface PhotoImageProps {
  photo: Pick<Photo, "id" | "jobId" | "storagePath" | "stage" | "caption">;
  size: PhotoSize;
  /** Gives the picture's own size. */
  onLoad?: (size: { width: number; height: number }) => void;
  style: StyleProp<ViewStyle>;
}

/** One Retry serves every photo that failed, as a thumbnail is itself a button and cannot hold one. */
const useRetries = create<number>(() => 0);

function Picture({
  photo,
  size,
  onLoad,
  onError,
}: Omit<PhotoImageProps, "style"> & { onError: () => void }): ReactElement {
  const source = usePhotoSource(photo, size, onError);
  return (
    <>
      <Icon name="image" size={28} color={colors.axis} />
      {source && (
        <Image
          source={source}
          accessibilityLabel={photo.caption ?? `${capitalise(photo.stage)} photo`}
          contentFit={size === "thumb" ? "cover" : "contain"}
          // Scaled down to its frame, it would blur when zoomed.
          allowDownscaling={size === "thumb"}
          draggable={false}
          onLoad={(event) => onLoad?.(event.source)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

function Failure({ size, online }: { size: PhotoSize; online: boolean }): ReactElement {
  if (size === "thumb") return <AppText variant="label">Not loaded</AppText>;
  return (
    <Panel>
      <AppText align="center">
        {online ? "Could not load this photo." : "This photo needs a connection."}
      </AppText>
      <ActionButton
        icon="refresh-cw"
        label="Retry"
        onPress={() => useRetries.setState((count) => count + 1)}
      />
    </Panel>
  );
}

/** A job's photo in a frame. If it fails to load it says so, and tries again on Retry or reconnection. */
export function PhotoImage({ photo, size, onLoad, style }: PhotoImageProps): ReactElement {
  const online = useOnline();
  const attempt = `${useRetries()} ${online} ${photo.storagePath}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  if (failedAttempt !== null && failedAttempt !== attempt) setFailedAttempt(null);
  const fail = useCallback(() => setFailedAttempt(attempt), [attempt]);
  return (
    <View style={[styles.frame, style]}>
      {failedAttempt === null ? (
        <Picture photo={photo} size={size} onLoad={onLoad} onError={fail} />
      ) : (
        <Failure size={size} online={online} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    backgroundColor: colors.muted,
    borderRadius: radii.control,
    overflow: "hidden",
  },
});
