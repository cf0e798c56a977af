import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { describeFailure, type FailureDescription } from '@/domain/describeFailure';
import { FULL_RESET_MINUTES } from '@/domain/scans/timeBudget';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useStore';
import { useGetScanQuery } from '@/store/scans/scanEndpoints';
import { radius, spacing } from '@/theme/layout';
import type { StackScreenProps } from '@/types/navigation';
import type { ScanWithRoom } from '@/types/scan';
import { ScanLine } from './ScanLine';
import { ScanRetryButton } from './ScanRetryButton';

const PHOTO_HEIGHT_RATIO = 0.36;
/** Leaves room for the explanation and a second button. */
const FAILURE_PHOTO_HEIGHT_RATIO = 0.28;

function describeProgress(scan: ScanWithRoom | null | undefined): FailureDescription {
  if (!scan) return { title: 'Looking at your room' };
  const duration =
    scan.timeBudgetMin === FULL_RESET_MINUTES ? 'a full reset' : `${scan.timeBudgetMin} minutes`;
  return {
    title: 'Looking at your room',
    message: `Finding what makes the biggest difference in ${duration}.`,
  };
}

export function ScanProgressScreen({ navigation, route }: StackScreenProps<'ScanProgress'>): ReactNode {
  const { scanId } = route.params;
  const { height } = useWindowDimensions();
  const { currentData: scan } = useGetScanQuery(scanId);
  const result = useAppSelector((state) => state.scanRequests[scanId]?.result);
  const failure = result?.ok === false ? result.failure : null;
  const { title, message } = failure ? describeFailure(failure) : describeProgress(scan);
  const photoHeight = height * (failure ? FAILURE_PHOTO_HEIGHT_RATIO : PHOTO_HEIGHT_RATIO);
  useAnnouncement(title);

  useFocusEffect(
    useCallback(() => {
      if (result?.ok) navigation.replace('Checklist', { checklistId: result.value });
    }, [navigation, result]),
  );

  const footer = (
    <ActionBar isOnNavy>
      {failure && scan && <ScanRetryButton scan={scan} />}
      <Button
        label={failure ? 'Not now' : 'Carry on while it works'}
        variant="secondaryOnNavy"
        onPress={navigation.goBack}
      />
    </ActionBar>
  );

  return (
    <Screen variant="navy" footer={footer}>
      <StoredPhoto fileName={scan?.photoUri} style={[styles.photo, { height: photoHeight }]}>
        {!failure && <ScanLine travelDistance={photoHeight} />}
      </StoredPhoto>
      <Text variant="label" color="onHeaderLink" isCentered>
        {scan?.roomName}
      </Text>
      <Text role="heading" variant={failure ? 'subtitle' : 'title'} color="onHeader" isCentered>
        {title}
      </Text>
      <Text color="onHeaderMuted" isCentered>
        {message}
      </Text>
      {!failure && <Skeleton color="headerTrack" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { marginTop: spacing.xl, marginBottom: spacing.sm, borderRadius: radius.header },
});
