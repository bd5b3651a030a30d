import { z } from 'zod';

import { createUserStore } from '../../storage/userStores';

const memberEditSchema = z
  .object({ isIncluded: z.boolean(), jobTitle: z.string(), skills: z.string() })
  .partial();

export type MemberEdit = z.infer<typeof memberEditSchema>;
/** What the owner changed and has not saved, by user id. */
export type TeamDraft = Record<string, MemberEdit>;

const EMPTY_DRAFT: TeamDraft = {};

const useTeamDraftStore = createUserStore({
  name: 'teamDrafts',
  schema: z.object({ drafts: z.record(z.string(), z.record(z.string(), memberEditSchema)) }),
  initialState: { drafts: {} },
});

export function useTeamDraft(projectId: string): TeamDraft {
  return useTeamDraftStore(({ drafts }) => drafts[projectId] ?? EMPTY_DRAFT);
}

export function editTeamDraft(projectId: string, userId: string, edit: MemberEdit): void {
  useTeamDraftStore.setState(({ drafts }) => {
    const draft = drafts[projectId];
    const editedDraft = { ...draft, [userId]: { ...draft?.[userId], ...edit } };
    return { drafts: { ...drafts, [projectId]: editedDraft } };
  });
}

export function clearTeamDraft(projectId: string): void {
  useTeamDraftStore.setState(({ drafts: { [projectId]: _cleared, ...drafts } }) => ({ drafts }));
}
