import type { ReactNode } from 'react';
import { AddMemberChip } from '@/components/members/AddMemberChip';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { useListMembersQuery } from '@/store/memberEndpoints';

interface AssigneeFieldProps {
  value: string | null;
  onChange: (memberId: string | null) => void;
}

export function AssigneeField({ value, onChange }: AssigneeFieldProps): ReactNode {
  const { data: members = [] } = useListMembersQuery();
  return (
    <>
      <Text variant="caption" color="textMuted">
        Who’s doing it?
      </Text>
      <ChipGroup label="Assignee">
        <Chip role="radio" label="Me" isSelected={value === null} onPress={() => onChange(null)} />
        {members.map(({ id, name }) => (
          <Chip key={id} role="radio" label={name} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
        <AddMemberChip onAdd={onChange} />
      </ChipGroup>
    </>
  );
}
