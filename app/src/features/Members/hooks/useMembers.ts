import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { sortByName } from "../../../common/text/names";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useSyncState } from "../../../context/useSync";
import type { AccessRequest, Member } from "../../../services/api/records";

const QUERY_KEY = ["members"];

type Members = { requests: AccessRequest[]; members: Member[] };

export function useMembers(): UseQueryResult<Members> {
  const services = useServices();
  const lastSyncedAt = useSyncState("lastSyncedAt");

  async function fetchMembers(): Promise<Members> {
    const [requests, members] = await Promise.all([
      services.members.listRequests(),
      services.members.listMembers(),
    ]);
    return { requests, members: sortByName(members) };
  }

  const query = useQuery({ queryKey: QUERY_KEY, queryFn: fetchMembers });
  const { refetch } = query;
  // The server announces a change of requests or members, which starts a sync cycle.
  useEffect(() => void refetch({ cancelRefetch: false }), [lastSyncedAt, refetch]);
  return query;
}

/** Returns a function that reloads the lists, and the user's own role and request count. */
export function useMembersRefresh(): () => Promise<unknown> {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return () =>
    Promise.allSettled([
      session.refreshAccount(),
      queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    ]);
}

/** Runs a member service call, reports its failure, and reloads the lists. */
export function useMemberMutation<Input = void, Result = unknown>(
  sendChange: (input: Input) => Promise<Result>,
): UseMutationResult<Result, unknown, Input> {
  return useMutation({
    mutationFn: sendChange,
    onError: useErrorSnackbar(),
    onSettled: useMembersRefresh(),
  });
}
