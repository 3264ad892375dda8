import { findZone, LIMITS } from "@concrete/domain";
import { getCalendars } from "expo-localization";
import { type ReactElement, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { hasStatus, NetworkError } from "../../api/http";
import {
  ActionButton,
  AppText,
  ButtonRow,
  ChoiceField,
  Notice,
  resolverOf,
  showFailure,
  TextField,
} from "../../components";
import { zoneChoices } from "../../components/time-zones";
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
};
const INVITE_EXPIRED = 410;
const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function AuthScreen(): ReactElement {
  const { serverUrl, signOutNotice } = useSessionStatus();
  const [phoneZone] = useState(() => findZone(getCalendars()[0]?.timeZone ?? "") ?? "UTC");
  const zones = useMemo(() => zoneChoices(phoneZone), [phoneZone]);
  const [showsServer, setShowsServer] = useState(serverUrl === "");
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
  const failure = formState.errors.root?.message;

  const submit = form.handleSubmit(async (values) => {
    try {
      await submitAuth(values);
    } catch (error) {
      if (error instanceof NetworkError) setShowsServer(true);
      if (hasStatus(error, INVITE_EXPIRED))
        form.setError(
          "code",
          { message: "This code has expired. Ask your manager for a new one." },
          { shouldFocus: true },
        );
      else showFailure(form, error);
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
      {mode === "join" && (
        <TextField
          control={control}
          name="code"
          label="Invite code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {isNew && (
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
        label="Password"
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
      <ButtonRow>
        {otherModes.map((other) => (
          <ActionButton
            key={other}
            variant="outline"
            label={WORDS[other].link}
            onPress={() => form.reset({ ...form.getValues(), mode: other })}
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
