import type { ProgramContent, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { useDraft } from './useDraft';

export function useProgramDraft(program: WorkingProgram) {
  return useDraft<ProgramContent>({
    key: program.id,
    kind: 'program',
    savedValues: program,
    savedRevision: program.revision,
  });
}
