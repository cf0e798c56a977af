import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/forms/NameSheet';
import { Chip } from '@/components/ui/Chip';
import { createLineSchema } from '@/domain/formSchemas';
import { MAX_LENGTH } from '@/domain/limits';
import { useFindOrCreateMemberMutation } from '@/store/memberEndpoints';

const nameSchema = createLineSchema(MAX_LENGTH.memberName, 'Enter their name.');

export function AddMemberChip({ onAdd }: { onAdd?: (memberId: string) => void }): ReactNode {
  const [findOrCreateMember] = useFindOrCreateMemberMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addMember(name: string): Promise<boolean> {
    const { data: memberId } = await findOrCreateMember(name);
    if (memberId) onAdd?.(memberId);
    return memberId !== undefined;
  }

  return (
    <>
      <Chip label="Add someone" icon="plus" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NameSheet
          title="Who shares the cleaning?"
          fieldLabel="Their name"
          submitLabel="Add to household"
          nameSchema={nameSchema}
          onSubmit={addMember}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
