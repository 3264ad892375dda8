import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Wordmark } from "../../components/display/Wordmark";
import { colors, radii, space } from "../../theme";

/** The navy ground and white card that the signed-out forms sit in. */
export function AuthFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView style={styles.ground}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.ground}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View role="main" style={styles.column}>
            <View style={styles.brand}>
              <Wordmark size={28} />
            </View>
            <View style={styles.card}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1, justifyContent: "center", padding: space.phone.gutter },
  column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: 20 },
  brand: { paddingHorizontal: 4 },
  card: { gap: 14, padding: 20, borderRadius: radii.sheet, backgroundColor: colors.card },
});
