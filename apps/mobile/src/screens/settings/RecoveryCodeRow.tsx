import { dayOf, type RecoveryCodeStatus, showDay } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { makeRecoveryCode, RECOVERY_CODE_PATH } from "../../api/accounts";
import {
  ActionButton,
  AppText,
  ListRow,
  Notice,
  resolverOf,
  Sheet,
  showFailure,
  TextField,
} from "../../components";
import { useCachedData } from "../../hooks/useCached";
import { useSession, useToday } from "../../hooks/useSession";
import { CodeCard } from "../team/CodeCard";

function RecoveryCodeSheet({ hasOne, onClose }: { hasOne: boolean; onClose: () => void }): ReactElement {
  const [code, setCode] = useState<string | null>(null);
  const form = useForm<{ password: string }>({
    defaultValues: { password: "" },
    resolver: resolverOf(({ password }) =>
      password ? [] : [{ field: "password", message: "Enter your password." }],
    ),
  });
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const make = form.handleSubmit(async (values) => {
    try {
      setCode((await makeRecoveryCode(values)).code);
    } catch (error) {
      showFailure(form, error);
    }
  });
  return (
    <Sheet
      title="Recovery code"
      subtitle="If you forget your password, enter this under “Forgot password?”. It works once."
      onClose={onClose}
      footer={code ? null : <ActionButton label="Make code" busy={isSubmitting} onPress={make} />}
    >
      {code ? (
        <CodeCard
          code={code}
          note="Write it down now, and keep it away from this device. It is not shown again."
        />
      ) : (
        <>
          {hasOne && <AppText variant="supporting">A new code replaces the one that you have.</AppText>}
          <TextField
            control={form.control}
            name="password"
            label="Your password"
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
          />
          {errors.root?.message ? <Notice tone="error" title={errors.root.message} /> : null}
        </>
      )}
    </Sheet>
  );
}

/** A manager's own way back in, since there may be no other manager to issue a reset code. */
export function RecoveryCodeRow(): ReactElement {
  const { timeZone } = useSession().company;
  const today = useToday();
  const status = useCachedData<RecoveryCodeStatus>(RECOVERY_CODE_PATH).data;
  const [open, setOpen] = useState(false);
  const detail = status?.createdAt
    ? `Made ${showDay(dayOf(status.createdAt, timeZone), today)}`
    : status && "None yet. Make one in case you forget your password.";
  return (
    <>
      <ListRow icon="lock" title="Recovery code" detail={detail} onPress={() => setOpen(true)} />
      {open && <RecoveryCodeSheet hasOne={Boolean(status?.createdAt)} onClose={() => setOpen(false)} />}
    </>
  );
}
