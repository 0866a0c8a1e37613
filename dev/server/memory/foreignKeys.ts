import type { Tables } from './tables';

// The ON DELETE actions of the PostgreSQL schema.

export async function cascadeProgramDeletion(tables: Tables, programId: string): Promise<void> {
  await tables.programs.delete((row) => row.id === programId);
  await tables.publications.delete((row) => row.programId === programId);
  await tables.revisions.delete((row) => row.programId === programId);
}

export async function cascadeWardDeletion(tables: Tables, wardId: string): Promise<void> {
  const belongsToWard = (row: { wardId: string }) => row.wardId === wardId;
  for (const program of await tables.programs.list(belongsToWard))
    await cascadeProgramDeletion(tables, program.id);

  for (const table of [
    tables.memberships,
    tables.removals,
    tables.invites,
    tables.announcements,
    tables.people,
    tables.missionaries,
    tables.templates,
    tables.tombstones,
    tables.receipts,
    tables.devices,
  ]) {
    await table.delete(belongsToWard);
  }
  await tables.wards.delete((row) => row.id === wardId);
}

export async function cascadeUserDeletion(tables: Tables, userId: string): Promise<void> {
  for (const table of [
    tables.sessions,
    tables.memberships,
    tables.removals,
    tables.receipts,
    tables.devices,
  ]) {
    await table.delete((row) => row.userId === userId);
  }
  const { programs, revisions, announcements, people, missionaries, templates } = tables;
  for (const table of [programs, revisions, announcements, people, missionaries, templates]) {
    await table.update((row) => row.savedBy === userId, { savedBy: null });
  }
  await announcements.update((row) => row.authorId === userId, { authorId: null });
  await tables.wards.update((row) => row.createdBy === userId, { createdBy: null });
  await tables.users.delete((row) => row.id === userId);
}
