import { LIMITS, passwordProblems, type Problem } from "@concrete/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { changePassword } from "../../api/accounts";
import { resolverOf, TextField } from "../../components";
import { FormSheet } from "./FormSheet";

interface Passwords {
  current: string;
  next: string;
}

function check({ current, next }: Passwords): Problem[] {
  const missing = current === "" ? [{ field: "current", message: "Enter your current password." }] : [];
  return [...missing, ...passwordProblems(next, "next")];
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm<Passwords>({ defaultValues: { current: "", next: "" }, resolver: resolverOf(check) });
  const secret = {
    control: form.control,
    secureTextEntry: true,
    autoCapitalize: "none",
    autoCorrect: false,
  } as const;
  return (
    <FormSheet
      title="Password"
      subtitle="Changing it signs you out on your other devices."
      form={form}
      onSave={changePassword}
      onClose={onClose}
    >
      <TextField {...secret} name="current" label="Current password" autoComplete="current-password" />
      <TextField
        {...secret}
        name="next"
        label="New password"
        autoComplete="new-password"
        hint={`At least ${LIMITS.passwordLength} characters.`}
      />
    </FormSheet>
  );
}
