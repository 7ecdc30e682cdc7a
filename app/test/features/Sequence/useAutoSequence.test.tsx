import { planSequence } from "@bendline/bending";
import { act, renderHook } from "@testing-library/react-native";

import { useAutoSequence } from "../../../src/features/Sequence/hooks/useAutoSequence";
import {
  createDie,
  createMachine,
  createMaterial,
  createPart,
  createPunch,
} from "../../support/recordFactories";

const input = {
  part: createPart(),
  material: createMaterial(),
  machine: createMachine(),
  tools: [createPunch(), createDie()],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("reports the same plan as planSequence", async () => {
  const onPlanned = jest.fn();
  await renderHook(() => useAutoSequence(input, onPlanned));

  await act(() => jest.runAllTimersAsync());

  expect(onPlanned.mock.calls).toEqual([[planSequence(input)]]);
});

test("reports no plan after cancelSearch", async () => {
  const onPlanned = jest.fn();
  const { result } = await renderHook(() => useAutoSequence(input, onPlanned));

  await act(() => result.current.cancelSearch());
  await act(() => jest.runAllTimersAsync());

  expect(onPlanned).not.toHaveBeenCalled();
});
