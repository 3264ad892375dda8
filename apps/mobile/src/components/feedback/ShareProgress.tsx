import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ProgressBar } from "react-native-paper";

import type { FileShare, SharedFile } from "../../hooks/useFileShare";
import { ActionButton } from "../buttons/ActionButton";
import { ButtonRow } from "../buttons/ButtonRow";
import { Notice } from "./Notice";

interface ShareProgressProps {
  share: FileShare;
  style?: StyleProp<ViewStyle>;
}

/** Stands in the page, and not in a sheet: iOS cannot remove a sheet from under its share sheet. */
export function ShareProgress({ share, style }: ShareProgressProps): ReactElement | null {
  const { file, percent, failure } = share;
  if (!file || (!failure && percent === 100)) return null;
  return (
    <View style={style}>
      <ShareNotice {...share} file={file} />
    </View>
  );
}

function ShareNotice({
  file,
  percent,
  failure,
  start,
  dismiss,
}: FileShare & { file: SharedFile }): ReactElement {
  if (failure) {
    return (
      <Notice tone="error" title="The file was not shared" lines={[failure]}>
        <View style={styles.buttons}>
          <ButtonRow>
            <ActionButton variant="outline" icon="refresh-cw" label="Try again" onPress={() => start(file)} />
            <ActionButton variant="outline" label="Dismiss" onPress={dismiss} />
          </ButtonRow>
        </View>
      </Notice>
    );
  }
  const title = percent === null ? "Making the file…" : `Downloading, ${percent}%`;
  return (
    <Notice tone="info" icon="file-text" title={title} lines={[file.name]}>
      <View style={styles.line}>
        <View style={styles.track}>
          <ProgressBar aria-label={title} indeterminate={percent === null} progress={(percent ?? 0) / 100} />
        </View>
        <ActionButton variant="outline" label="Cancel" aria-label="Cancel sharing" onPress={dismiss} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4 },
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  track: { flex: 1, height: 4 },
});
