import { GROUP_LABELS, GROUPS, type Group } from '@prelude/domain/access/groups';
import type { ReactNode } from 'react';
import { Chip } from '../Chips';
import { Row } from '../Stack';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface GroupsFieldProps extends FieldProps {
  value: readonly Group[];
  onChange: (groups: Group[]) => void;
  /** Further chips, shown before the groups. */
  children?: ReactNode;
}

export function GroupsField({ value, onChange, children, ...frameProps }: GroupsFieldProps) {
  const toggleGroup = (group: Group) =>
    onChange(value.includes(group) ? value.filter((other) => other !== group) : [...value, group]);
  return (
    <FieldFrame {...frameProps}>
      <Row gap="sm" wraps role="group" aria-label={frameProps.label}>
        {children}
        {GROUPS.map((group) => (
          <Chip
            key={group}
            label={GROUP_LABELS[group]}
            role="checkbox"
            isSelected={value.includes(group)}
            onPress={() => toggleGroup(group)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
