import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberName } from '@/hooks/useMemberName';
import { spacing } from '@/theme/layout';
import { MemberAvatar } from './MemberAvatar';

export function AssigneeAvatar({ memberId }: { memberId: string | null }): ReactNode {
  const name = useMemberName(memberId);
  if (!name) return null;
  return (
    <View accessible role="img" aria-label={`Assigned to ${name}`} style={styles.avatar}>
      <MemberAvatar name={name} />
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { marginLeft: spacing.sm } });
