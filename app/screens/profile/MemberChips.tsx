import { useState, type ReactNode } from 'react';
import { AddMemberChip } from '@/components/members/AddMemberChip';
import { MemberAvatar } from '@/components/members/MemberAvatar';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteMemberMutation, useListMembersQuery } from '@/store/memberEndpoints';
import type { Member } from '@/types/member';

export function MemberChips(): ReactNode {
  const { data: members = [] } = useListMembersQuery();
  const [deleteMember] = useDeleteMemberMutation();
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  return (
    <>
      <ChipGroup label="Household members">
        {members.map((member) => (
          <Chip
            key={member.id}
            label={member.name}
            accessibilityLabel={`Remove ${member.name}`}
            avatar={<MemberAvatar name={member.name} />}
            trailingIcon="close"
            onPress={() => setMemberToRemove(member)}
          />
        ))}
        <AddMemberChip />
      </ChipGroup>
      {memberToRemove && (
        <ConfirmSheet
          title={`Remove ${memberToRemove.name}?`}
          message="Their tasks stay on your checklists and routines, with no one assigned."
          confirmLabel="Remove"
          onConfirm={() => deleteMember(memberToRemove.id)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
