import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../../hooks/useLayout";
import { colors, radii, space, tones } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { IconAction } from "../buttons/IconAction";
import { SheetModal } from "./SheetModal";

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onClose: () => void;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** False when the body is a list that scrolls itself; the body then has no padding. */
  scroll?: boolean;
  /** Takes all the height there is, so that its controls stay put while what follows them changes. */
  tall?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. It shows for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  onClose,
  footer,
  scroll = true,
  tall,
  children,
}: SheetProps): ReactElement {
  const { isTablet } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetModal title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={isTablet ? styles.centred : styles.atBottom}
            contentContainerStyle={[
              styles.sheet,
              tall && styles.tall,
              isTablet ? styles.dialog : { paddingBottom: bottom },
            ]}
          >
            <View style={styles.header}>
              {icon && (
                <View style={styles.disc}>
                  <Icon name={icon} size={22} />
                </View>
              )}
              <View style={styles.words}>
                <AppText variant="sheetTitle" heading={2} numberOfLines={3}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="supporting" numberOfLines={4}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconAction icon="x" label="Close" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.ownScroll}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const { gutter, gap } = space.phone;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  atBottom: { justifyContent: "flex-end", paddingTop: 32, marginBottom: 0 },
  centred: { alignItems: "center", paddingVertical: 32 },
  sheet: {
    maxHeight: "100%",
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tall: { flexGrow: 1 },
  dialog: { width: 520, borderRadius: radii.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap,
    paddingLeft: gutter,
    paddingRight: 6,
    paddingTop: 14,
    paddingBottom: 8,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.info.fill,
  },
  words: { flex: 1, gap: 2 },
  body: { gap, paddingHorizontal: gutter, paddingBottom: gutter },
  ownScroll: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: gutter,
    paddingVertical: gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
