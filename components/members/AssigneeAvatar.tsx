import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListMembersQuery } from '@/store/memberEndpoints';
import { spacing } from '@/theme/layout';
import { MemberAvatar } from './MemberAvatar';

export function AssigneeAvatar({ memberId }: { memberId: string | null }): ReactNode {
  const { data: members } = useListMembersQuery(undefined, { skip: memberId === null });
  const member = members?.find(({ id }) => id === memberId);
  if (!member) return null;
  return (
    <View accessible role="img" aria-label={`Assigned to ${member.name}`} style={styles.avatar}>
      <MemberAvatar name={member.name} />
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { marginLeft: spacing.sm } });
