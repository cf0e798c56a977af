import type { ReactNode } from 'react';
import { PhotoPrompt } from '@/components/photos/PhotoPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import type { PhotoSource } from '@/services/device/photoPicker';
import type { LabelDraft } from '@/types/navigation';
import type { LabelReader } from './useLabelReader';

function LabelReadBanner({
  onRequestPhoto,
}: {
  onRequestPhoto: (source: PhotoSource) => unknown;
}): ReactNode {
  const title = 'Check the text against the label';
  useAnnouncement(title);
  return (
    <Banner
      tone="primary"
      icon="text-recognition"
      title={title}
      message="Wraps round the bottle? Add the rest."
    >
      <ButtonRow>
        <Button
          label="Add a photo"
          icon="camera-plus-outline"
          variant="outline"
          isCompact
          onPress={() => onRequestPhoto('camera')}
        />
        <Button
          label="Library"
          icon="image-outline"
          variant="outline"
          isCompact
          onPress={() => onRequestPhoto('library')}
        />
      </ButtonRow>
    </Banner>
  );
}

interface LabelPhotoFieldProps {
  reader: LabelReader;
  /** Stored while the picker is open, because Android may destroy the app's activity behind it. */
  draft: LabelDraft;
}

export function LabelPhotoField({ reader, draft }: LabelPhotoFieldProps): ReactNode {
  const { isCameraDenied, requestPhoto } = usePhotoCapture({ purpose: 'label', draft });

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photoUri = await requestPhoto(source);
    if (photoUri) await reader.readPhoto(photoUri);
  }

  if (reader.status === 'read' && !isCameraDenied) return <LabelReadBanner onRequestPhoto={addPhoto} />;

  return (
    <>
      <PhotoPrompt
        illustration="bottle"
        title="Show us the label"
        message="We check its ingredients and warnings for risks to pets and children."
        isCameraDenied={isCameraDenied}
        onRequestPhoto={addPhoto}
      />
      {reader.status === 'unreadable' && (
        <FieldError message="We couldn’t read that label. Try a clearer photo, or type it below." />
      )}
    </>
  );
}
