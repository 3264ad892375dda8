import { findZone, LIMITS, readResetCode } from "@concrete/domain";
import { getCalendars } from "expo-localization";
import { type ReactElement, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { NetworkError } from "../../api/http";
import {
  ActionButton,
  AppText,
  ButtonRow,
  ChoiceField,
  Notice,
  resolverOf,
  showFailure,
  TextField,
  toast,
} from "../../components";
import { zoneChoices } from "../../components/form/time-zones";
import { useSessionStatus } from "../../hooks/useSession";
import { type AuthMode, authProblems, type AuthValues, submitAuth } from "./auth-values";
import { AuthFrame } from "./AuthFrame";

const WORDS: Record<AuthMode, { title: string; intro: string; submit: string; link: string }> = {
  signIn: {
    title: "Sign in",
    intro: "Your jobs, crew and figures, wherever you are.",
    submit: "Sign in",
    link: "Back to sign in",
  },
  create: {
    title: "Create your company",
    intro: "You become its manager, and invite your crew next.",
    submit: "Create company",
    link: "Create a company",
  },
  join: {
    title: "Join your company",
    intro: "Your manager makes the code under Team.",
    submit: "Join company",
    link: "Join with a code",
  },
  reset: {
    title: "Choose a new password",
    intro:
      "Ask a manager to issue you a reset code under Team. A manager can also use their own recovery code.",
    submit: "Set password",
    link: "Forgot password?",
  },
};
const CODE_LABELS: Partial<Record<AuthMode, string>> = {
  join: "Invite code",
  reset: "Reset or recovery code",
};
const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function AuthScreen(): ReactElement {
  const { serverUrl, signOutNotice } = useSessionStatus();
  const [phoneZone] = useState(() => findZone(getCalendars()[0]?.timeZone ?? "") ?? "UTC");
  const zones = useMemo(() => zoneChoices(phoneZone), [phoneZone]);
  const [showsServer, setShowsServer] = useState(serverUrl === "");
  const [unconfirmedMode, setUnconfirmedMode] = useState<AuthMode | null>(null);
  const form = useForm<AuthValues>({
    resolver: resolverOf(authProblems),
    defaultValues: {
      mode: "signIn",
      companyName: "",
      timeZone: phoneZone,
      code: "",
      name: "",
      email: "",
      password: "",
      serverUrl,
    },
  });
  const { control, formState } = form;
  const mode = useWatch({ control, name: "mode" });
  const isNew = mode !== "signIn";
  const otherModes: AuthMode[] = isNew ? ["signIn"] : ["create", "join"];
  const switchTo = (next: AuthMode): void => form.reset({ ...form.getValues(), mode: next });
  const codeLabel = CODE_LABELS[mode];
  const failure = formState.errors.root?.message;

  const submit = form.handleSubmit(async (values) => {
    try {
      await submitAuth(values, unconfirmedMode === mode);
      if (mode === "reset" && readResetCode(values.code).value?.kind === "recovery") {
        toast("Your recovery code is used up. Make a new one in Settings.");
      }
    } catch (error) {
      if (error instanceof NetworkError) {
        setShowsServer(true);
        setUnconfirmedMode(mode);
      }
      showFailure(form, error);
    }
  });

  return (
    <AuthFrame>
      <AppText variant="title" heading={1}>
        {WORDS[mode].title}
      </AppText>
      {signOutNotice && !isNew ? (
        <Notice tone="warning" title={signOutNotice} />
      ) : (
        <AppText variant="supporting">{WORDS[mode].intro}</AppText>
      )}
      {mode === "create" && (
        <>
          <TextField control={control} name="companyName" label="Company name" autoCapitalize="words" />
          <ChoiceField
            control={control}
            name="timeZone"
            label="Time zone"
            hint="Days and weeks are counted in this zone."
            choices={zones}
          />
        </>
      )}
      {codeLabel && (
        <TextField
          control={control}
          name="code"
          label={codeLabel}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {(mode === "create" || mode === "join") && (
        <TextField
          control={control}
          name="name"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        {...VERBATIM}
        autoComplete="email"
        keyboardType="email-address"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        control={control}
        name="password"
        label={mode === "reset" ? "New password" : "Password"}
        hint={isNew ? `At least ${LIMITS.passwordLength} characters.` : undefined}
        {...VERBATIM}
        secureTextEntry
        autoComplete={isNew ? "new-password" : "current-password"}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {showsServer && (
        <TextField
          control={control}
          name="serverUrl"
          label="Server address"
          hint="Whoever runs your company's server has this."
          {...VERBATIM}
          keyboardType="url"
        />
      )}
      {failure ? <Notice tone="error" title={failure} /> : null}
      <ActionButton label={WORDS[mode].submit} busy={formState.isSubmitting} onPress={submit} />
      {!isNew && <ActionButton variant="link" label={WORDS.reset.link} onPress={() => switchTo("reset")} />}
      <ButtonRow>
        {otherModes.map((other) => (
          <ActionButton
            key={other}
            variant="outline"
            label={WORDS[other].link}
            onPress={() => switchTo(other)}
          />
        ))}
      </ButtonRow>
      {!showsServer && (
        <ActionButton
          variant="link"
          icon="globe"
          label={`Server: ${serverUrl.replace(/^https?:\/\//, "")}`}
          onPress={() => setShowsServer(true)}
        />
      )}
    </AuthFrame>
  );
}
