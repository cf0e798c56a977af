import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotIllustration, type SpotIllustrationName } from '@/components/illustrations/SpotIllustration';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { describeFailure } from '@/domain/describeFailure';
import type { PhotoSource } from '@/services/device/photoPicker';

interface PhotoPromptProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
  isCameraDenied: boolean;
  onRequestPhoto: (source: PhotoSource) => Promise<unknown>;
}

/** Asks for a photo. Without camera permission it explains that, and offers the library and Settings. */
export function PhotoPrompt({
  illustration,
  isCameraDenied,
  onRequestPhoto,
  ...text
}: PhotoPromptProps): ReactNode {
  const { systemApps } = useServices();
  const { title, message } = isCameraDenied ? describeFailure({ kind: 'cameraDenied' }) : text;

  return (
    <Card>
      <View style={styles.explanation}>
        <SpotIllustration name={illustration} height={84} />
        <Text variant="rowTitle" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      <ButtonRow>
        {isCameraDenied ? (
          <Button label="Open Settings" icon="cog-outline" isCompact onPress={systemApps.openSettings} />
        ) : (
          <Button
            label="Take a photo"
            icon="camera-outline"
            isCompact
            onPress={() => onRequestPhoto('camera')}
          />
        )}
        <Button
          label="Library"
          icon="image-outline"
          variant="secondary"
          isCompact
          onPress={() => onRequestPhoto('library')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ explanation: { alignItems: 'center', gap: 2 } });
