import { waitFor } from "@testing-library/react-native";

import { SIGN_OUT_RETRY_MS } from "../../src/session/pending-sign-outs";
import { restoreSession, signOut } from "../../src/session/session";
import { signedInAccount } from "../../src/session/state";
import { signInToStandIn } from "../support/render";
import { Refusal } from "../support/stand-in";

const LOGOUT = "POST /auth/logout";

async function signOutOffline() {
  const standIn = await signInToStandIn({
    responses: { [LOGOUT]: () => Promise.reject(new Error("No signal")) },
  });
  jest.useFakeTimers();
  await signOut();
  await waitFor(() => expect(standIn.callsTo(LOGOUT)).toHaveLength(1));
  return standIn;
}

afterEach(() => jest.useRealTimers());

test("a sign-out made offline is sent until the server has it, and then no more", async () => {
  const { responses, callsTo } = await signOutOffline();
  for (const response of [new Refusal(503, "Try again shortly."), null, null]) {
    responses[LOGOUT] = response;
    await jest.advanceTimersByTimeAsync(SIGN_OUT_RETRY_MS);
  }
  expect(callsTo(LOGOUT)).toHaveLength(3);
});

test("the next launch sends it, and stays signed out", async () => {
  const { responses, callsTo } = await signOutOffline();
  await jest.advanceTimersByTimeAsync(1);
  jest.clearAllTimers();
  responses[LOGOUT] = null;
  await restoreSession();
  await waitFor(() => expect(callsTo(LOGOUT)).toHaveLength(2));
  expect(signedInAccount()).toBeNull();
});
