import type { RoleAssignment } from '@prelude/domain/access/accessSchemas';
import { GROUP_LABELS, GROUPS } from '@prelude/domain/access/groups';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@prelude/domain/access/roles';
import { toOptions } from '../../components/choice';
import { SelectField } from '../../components/fields/SelectField';

const ROLE_OPTIONS = toOptions(ROLE_LABELS);
const GROUP_OPTIONS = toOptions(GROUP_LABELS);

export function RoleFields({
  value,
  onChange,
}: {
  value: RoleAssignment;
  onChange: (assignment: RoleAssignment) => void;
}) {
  return (
    <>
      <SelectField
        label="Role"
        hint={ROLE_DESCRIPTIONS[value.role]}
        options={ROLE_OPTIONS}
        value={value.role}
        onChange={(role) => onChange({ role, auxGroup: role === 'auxiliary' ? GROUPS[0] : null })}
      />
      {value.auxGroup !== null && (
        <SelectField
          label="Group"
          options={GROUP_OPTIONS}
          value={value.auxGroup}
          onChange={(auxGroup) => onChange({ role: 'auxiliary', auxGroup })}
        />
      )}
    </>
  );
}
