import { useRemembered } from "../../hooks/useRemembered";

/** When a project's timer was started. Only that is kept, so it runs on while the app is closed. */
export const useTimer = (projectId: string): [startedAt: number | null, (startedAt: number | null) => void] =>
  useRemembered<number | null>(`timer.${projectId}`, null);
