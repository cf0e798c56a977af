import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { Icon } from '@/components/ui/Icon';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { describeFailure } from '@/domain/describeFailure';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import { useShowFailure } from '@/hooks/useShowFailure';
import { useAppDispatch } from '@/hooks/useStore';
import type { PhotoSource } from '@/services/device/photoPicker';
import { useGetScanQuery } from '@/store/scans/scanEndpoints';
import { saveAfterPhoto } from '@/store/scans/scanRecords';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';

function LabeledPhoto({ label, fileName }: { label: string; fileName: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <StoredPhoto fileName={fileName} style={styles.photo}>
      <View style={styles.label}>
        <Text variant="badge" color="onHeader">
          {label}
        </Text>
      </View>
    </StoredPhoto>
  );
}

/** The scan's photo beside the "after" photo, or beside a button that takes one. */
export function PhotoComparison({ scanId, checklistId }: { scanId: string; checklistId: string }): ReactNode {
  const styles = useStyles();
  const { systemApps } = useServices();
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();
  const { data: scan } = useGetScanQuery(scanId);
  const { isCameraDenied, requestPhoto } = usePhotoCapture({ purpose: 'after', scanId, checklistId });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function addPhoto(source: PhotoSource): Promise<void> {
    const uri = await requestPhoto(source);
    if (!uri) return;
    const result = await dispatch(saveAfterPhoto(scanId, uri));
    if (!result.ok) showFailure(result.failure);
  }

  const cameraItem: MenuItem = isCameraDenied
    ? {
        label: 'Open Settings',
        caption: 'Allow the camera there',
        icon: 'cog-outline',
        onPress: systemApps.openSettings,
      }
    : { label: 'Take a photo', icon: 'camera-outline', onPress: () => void addPhoto('camera') };

  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <LabeledPhoto label="Before" fileName={scan?.photoUri} />
      </View>
      <Touchable
        aria-label={scan?.afterPhotoUri ? 'Replace the after photo' : 'Add an after photo'}
        onPress={() => setIsMenuOpen(true)}
        style={styles.column}
      >
        {scan?.afterPhotoUri ? (
          <LabeledPhoto label="After" fileName={scan.afterPhotoUri} />
        ) : (
          <View style={[styles.photo, styles.placeholder]}>
            <Icon name="camera-plus-outline" color="onHeaderLink" size={32} />
            <Text variant="label" color="onHeader" isCentered>
              Add an after photo
            </Text>
            <Text variant="caption" color="onHeaderMuted" isCentered>
              {isCameraDenied ? describeFailure({ kind: 'cameraDenied' }).title : 'It stays on this phone'}
            </Text>
          </View>
        )}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title="After photo"
          items={[
            cameraItem,
            { label: 'Library', icon: 'image-outline', onPress: () => void addPhoto('library') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  photo: { flexGrow: 1, minHeight: 220, borderRadius: radius.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.headerTrack,
  },
  label: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
}));
