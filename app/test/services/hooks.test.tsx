import { act, renderHook, waitFor } from "@testing-library/react-native";

import { ServicesProvider } from "../../src/context/ServicesProvider";
import { useLocalState } from "../../src/context/useLocalState";
import { usePartList } from "../../src/context/usePartList";
import { useLiveRecords, usePart } from "../../src/context/useRecords";
import { useQueue } from "../../src/context/useSync";
import { createManualClock } from "../support/createManualClock";
import { createTestServices } from "../support/createTestServices";
import { createDie, createPart, createSetupRecords } from "../support/recordFactories";

async function renderQuery(useTestedQuery, parts = [createPart()]) {
  const records = { ...createSetupRecords(), parts };
  const tablet = await createTestServices({ records, clock: createManualClock() });
  const { result } = await renderHook(() => ({ ...useTestedQuery() }), {
    wrapper: ({ children }) => (
      <ServicesProvider services={tablet.services}>{children}</ServicesProvider>
    ),
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  return { ...tablet, result };
}

test("refetches a part after a local save", async () => {
  const { shop, result } = await renderQuery(() => usePart("part-1"));
  await act(() => shop.parts.rename("part-1", "Bracket"));
  await waitFor(() => expect(result.current.data.part.name).toBe("Bracket"));
});

test("refetches a collection after a pull", async () => {
  const { shop, server, result } = await renderQuery(() => useLiveRecords("tools"));
  server.deleteRecord("tools", createDie().id);
  await act(() => shop.sync.syncNow());
  await waitFor(() => expect(result.current.data).toMatchObject([{ kind: "punch" }]));
});

test("refetches the queue after a local save", async () => {
  const { shop, result } = await renderQuery(useQueue);
  await act(() => shop.parts.rename("part-1", "Bracket"));
  await waitFor(() => expect(result.current.data).toMatchObject([{ status: "waiting" }]));
});

test("refetches local state after it is set", async () => {
  const { shop, result } = await renderQuery(() => useLocalState("run"));
  await act(() => shop.localState.set("run", { stepIndex: 1 }));
  await waitFor(() => expect(result.current.data).toEqual({ stepIndex: 1 }));
});

test("appends the next page to the part list", async () => {
  const parts = Array.from({ length: 50 }, (_, index) => createPart({ id: `part-${index}` }));
  const { result } = await renderQuery(() => usePartList(""), parts);
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data).toHaveLength(50));
  expect(result.current.hasNextPage).toBe(false);
});
