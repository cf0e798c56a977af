import { useListMembersQuery } from '@/store/memberEndpoints';

export function useMemberName(memberId: string | null): string | undefined {
  const { data: members } = useListMembersQuery(undefined, { skip: memberId === null });
  return members?.find(({ id }) => id === memberId)?.name;
}
