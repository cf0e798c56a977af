import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoPrompt } from '@/components/photos/PhotoPrompt';
import { Button } from '@/components/ui/Button';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import type { PhotoSource } from '@/services/device/photoPicker';
import { radius, spacing } from '@/theme/layout';

interface RoomPhotoFieldProps {
  photoUri: string | undefined;
  onChange: (photoUri: string) => void;
}

export function RoomPhotoField({ photoUri, onChange }: RoomPhotoFieldProps): ReactNode {
  const { isCameraDenied, requestPhoto } = usePhotoCapture({ purpose: 'room' });

  async function changePhoto(source: PhotoSource): Promise<void> {
    const uri = await requestPhoto(source);
    if (uri) onChange(uri);
  }

  if (!photoUri) {
    return (
      <PhotoPrompt
        illustration="camera"
        title="Show us the room"
        message="Stand in the doorway. No need to tidy first."
        isCameraDenied={isCameraDenied}
        onRequestPhoto={changePhoto}
      />
    );
  }

  return (
    <View style={styles.preview}>
      <Image
        source={{ uri: photoUri }}
        cachePolicy="memory"
        accessibilityLabel="Your room photo"
        style={StyleSheet.absoluteFill}
      />
      {!isCameraDenied && (
        <Button
          label="Retake"
          icon="camera-outline"
          variant="outline"
          isCompact
          onPress={() => changePhoto('camera')}
        />
      )}
      <Button
        label="Library"
        icon="image-outline"
        variant="outline"
        isCompact
        onPress={() => changePhoto('library')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 220,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
