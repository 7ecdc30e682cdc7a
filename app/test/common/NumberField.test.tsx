import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { Keypad } from "../../src/common/fields/Keypad";
import { NumberField } from "../../src/common/fields/NumberField";
import { ANGLE } from "../../src/common/units/quantities";
import {
  enterNumber,
  enterText,
  pressButton,
  renderComponent,
  typeOnKeypad,
} from "../support/renderApp";

function StatefulField({ initialValue, onChange, ...fieldProps }) {
  const [value, setValue] = useState(initialValue);
  function changeValue(newValue, isNegative) {
    setValue(newValue);
    onChange(newValue, isNegative);
  }
  return <NumberField value={value} onChange={changeValue} {...fieldProps} />;
}

async function renderFields(options) {
  const onLengthChange = jest.fn();
  const onAngleChange = jest.fn();
  await renderComponent(
    <>
      <StatefulField label="Length" initialValue={70} onChange={onLengthChange} />
      <StatefulField
        label="Angle"
        quantity={ANGLE}
        signMode="magnitude"
        initialValue={45}
        onChange={onAngleChange}
      />
      <Keypad />
    </>,
    options,
  );
  return { onLengthChange, onAngleChange };
}

test("replaces the selected value with the keys typed", async () => {
  const { onLengthChange } = await renderFields();
  await enterNumber("Length", "12.5");
  expect(onLengthChange).toHaveBeenLastCalledWith(12.5, false);
});

test("removes the last character on Backspace", async () => {
  await renderFields();
  await enterNumber("Length", "125");
  await pressButton("Backspace");
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("12");
});

test("reports null after Clear", async () => {
  const { onLengthChange } = await renderFields();
  await enterNumber("Length", "1");
  await pressButton("Clear");
  expect(onLengthChange).toHaveBeenLastCalledWith(null, false);
});

test("sends the keys to the following field after Next field", async () => {
  const { onAngleChange } = await renderFields();
  await enterNumber("Length", "25");
  await pressButton("Next field");
  await typeOnKeypad("30");
  expect(onAngleChange).toHaveBeenLastCalledWith(30, false);
});

test("moves to the following field on a hardware keyboard's Enter", async () => {
  const { onAngleChange } = await renderFields();
  await enterText("Length", "25");
  await fireEvent(screen.getByLabelText("Length"), "submitEditing");
  await typeOnKeypad("3");
  expect(onAngleChange).toHaveBeenLastCalledWith(3, false);
});

test("formats the value when the field is left", async () => {
  await renderFields();
  await enterText("Length", " 12,5mm");
  await pressButton("Hide keypad");
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("12.50");
});

test("hides the keypad after the last field", async () => {
  await renderFields();
  await enterNumber("Angle", "90");
  await pressButton("Done");
  expect(screen.queryByLabelText("Keypad")).toBeNull();
});

test("stores an inch fraction in millimetres", async () => {
  const { onLengthChange } = await renderFields({ lengthUnit: "inch" });
  await enterNumber("Length", "8 3/4");
  expect(onLengthChange).toHaveBeenLastCalledWith(222.25, false);
});

test("leaves the stored value alone when an inch field is only visited", async () => {
  const { onLengthChange } = await renderFields({ lengthUnit: "inch" });
  await enterNumber("Length", "");
  await pressButton("Next field");
  expect(onLengthChange).not.toHaveBeenCalled();
});

test("reports the sign of -90 apart from its magnitude", async () => {
  const { onAngleChange } = await renderFields();
  await enterNumber("Angle", "-90");
  expect(onAngleChange).toHaveBeenLastCalledWith(90, true);
});

test("reports NaN for text that is no number", async () => {
  const { onLengthChange } = await renderFields();
  await enterNumber("Length", "12..5");
  expect(onLengthChange).toHaveBeenLastCalledWith(NaN, false);
});

test("keeps invalid text and its cause after the field is left", async () => {
  await renderFields();
  await enterText("Length", "1,250");
  await pressButton("Next field");
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("1,250");
  expect(screen.getByText(/Do you mean 1250 or 1.250\?/)).toBeVisible();
});
