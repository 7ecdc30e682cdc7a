import { useIsSyncDelayed, useQueue } from "../../../context/useSync";
import type { QueueEntry } from "../../../services/sync/queueEntries";

/** The state of a record's unsent edit. One that is about to be sent counts as none. */
export function useQueueStatus(recordId: string): QueueEntry["status"] | undefined {
  const status = useQueue().data?.find(({ id }) => id === recordId)?.status;
  const isSyncDelayed = useIsSyncDelayed();
  return status === "waiting" && !isSyncDelayed ? undefined : status;
}
