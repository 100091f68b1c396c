import type { Complaint, ComplaintsReply, Vehicle } from "@restoration/core/complaints/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchComplaints, readSavedComplaints } from "../../data/complaints";
import { useIsOnline } from "../../services/network";
import { useWorkspace } from "../useWorkspace";

export function useSavedComplaints(vehicle: Vehicle): Complaint[] | undefined {
  const { db } = useWorkspace();
  return useQuery({
    queryKey: ["savedComplaints", vehicle],
    queryFn: () => db.use((sql) => readSavedComplaints(sql, vehicle)),
    gcTime: 0,
  }).data;
}

export function useFreshComplaints(vehicle: Vehicle): UseQueryResult<ComplaintsReply> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["complaints", vehicle],
    queryFn: () => fetchComplaints(workspace, vehicle),
    enabled: useIsOnline(),
    gcTime: 0,
  });
}
