import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { formatAssignmentMessage, getAssignments, type Assignment } from '@/domain/checklists/delegation';
import { sumMinutes } from '@/domain/checklists/progress';
import { formatCount, joinCaption } from '@/domain/text';
import { useListMembersQuery } from '@/store/memberEndpoints';
import type { ChecklistWithTasks } from '@/types/checklist';

export function ShareAssignedButton({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  const { shareSheet } = useServices();
  const showToast = useShowToast();
  const { data: members = [] } = useListMembersQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const assignments = getAssignments(checklist.tasks, members);

  function shareAssignments(selected: Assignment[]): void {
    shareSheet.shareText(formatAssignmentMessage(checklist.title, selected));
  }

  function handlePress(): void {
    if (assignments.length === 0) showToast({ message: 'Tap an open task and choose who’s doing it first.' });
    else if (assignments.length === 1) shareAssignments(assignments);
    else setIsMenuOpen(true);
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Everyone',
      caption: 'One message, for a group chat',
      icon: 'account-group-outline',
      onPress: () => shareAssignments(assignments),
    },
    ...assignments.map<MenuItem>((assignment) => ({
      label: `Only ${assignment.member.name}`,
      caption: joinCaption(
        formatCount(assignment.tasks.length, 'task'),
        `${sumMinutes(assignment.tasks)} min`,
      ),
      icon: 'account-outline',
      tone: 'accent',
      onPress: () => shareAssignments([assignment]),
    })),
  ];

  return (
    <>
      <Button
        label="Share assigned"
        icon="export-variant"
        variant="secondary"
        isCompact
        onPress={handlePress}
      />
      {isMenuOpen && (
        <MenuSheet title="Whose tasks?" items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
