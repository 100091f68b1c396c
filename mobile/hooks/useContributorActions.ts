import { useWorkspace } from "./useWorkspace";

interface ContributorActions {
  invite(email: string): Promise<void>;
  remove(memberId: string): Promise<void>;
}

export function useContributorActions(projectId: string): ContributorActions {
  const { sync, options } = useWorkspace();
  return {
    invite: async (email) => {
      // The server must have the project before it can share it.
      await sync.run();
      await options.api.invite(projectId, email);
      await sync.run();
    },
    remove: async (memberId) => {
      await options.api.removeMember(memberId);
      await sync.run();
    },
  };
}
