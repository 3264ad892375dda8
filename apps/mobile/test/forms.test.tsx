import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Checkbox } from "react-native-paper";

import { ActionButton, DateTimeField, FormPage, showFailure, TextField } from "../src/components";
import { Icon } from "../src/components/display/Icon";
import { useAppNavigation } from "../src/navigation/routes";
import { answerDialogsWith, renderScreen, settle } from "./support/render";
import { turnPicker } from "./support/system-picker";

interface Values {
  title: string;
  startAt: string | null;
}

function SampleForm({ onSave }: { onSave: (values: Values) => void }): ReactElement {
  const navigation = useAppNavigation();
  const form = useForm<Values>({ defaultValues: { title: "", startAt: "2027-03-31T20:00:00.000Z" } });
  const save = form.handleSubmit(async (values) => {
    try {
      await new Promise((resolve) => setTimeout(resolve, 0));
      onSave(values);
      navigation.goBack();
    } catch (error) {
      showFailure(form, error);
    }
  });
  return (
    <FormPage control={form.control} footer={<ActionButton label="Save" onPress={save} />}>
      <TextField control={form.control} name="title" label="Title" />
      <DateTimeField control={form.control} name="startAt" label="Start" />
    </FormPage>
  );
}

test("going back with typed text asks first, and keeps it unless told to discard", async () => {
  const { goBack, currentRoute } = await renderScreen(<SampleForm onSave={jest.fn()} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Kerb ramp"));

  answerDialogsWith("Keep editing");
  goBack();
  await settle();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Kerb ramp");

  answerDialogsWith("Discard");
  goBack();
  await settle();
  expect(currentRoute()?.name).toBe("Tabs");
});

test("a picked day and time are the company's, across a clock change, and saving leaves without a question", async () => {
  const onSave = jest.fn();
  const dialogs = answerDialogsWith("Keep editing");
  const { currentRoute } = await renderScreen(<SampleForm onSave={onSave} />);

  fireEvent.press(screen.getByRole("button", { name: /^Start: Thu 1 Apr/ }));
  await turnPicker("2027-04-05T00:00");
  fireEvent.press(screen.getByRole("button", { name: "Start time: 7:00 am" }));
  await turnPicker("1970-01-01T08:30");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

  await waitFor(() => expect(currentRoute()?.name).toBe("Tabs"));
  expect(onSave).toHaveBeenCalledWith({ title: "", startAt: "2027-04-04T22:30:00.000Z" });
  expect(dialogs).not.toHaveBeenCalled();
});

test("a failed save is shown, and the text stays", async () => {
  const onSave = (): never => {
    throw new Error("The disk is full.");
  };
  await renderScreen(<SampleForm onSave={onSave} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Kerb ramp"));
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

  await screen.findByText("The disk is full.");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Kerb ramp");
});

test("Paper's own controls draw our icons", async () => {
  await renderScreen(<Checkbox.IOS status="checked" />);
  expect(screen.UNSAFE_getAllByType(Icon.type)).toHaveLength(1);
});
