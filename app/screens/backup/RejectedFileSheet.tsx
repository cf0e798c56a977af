import type { ReactNode } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { Text } from '@/components/ui/Text';
import type { Failure } from '@/types/result';

interface RejectedFileSheetProps {
  failure: Failure;
  onChooseFile: () => Promise<void>;
  onClose: () => void;
}

export function RejectedFileSheet({ failure, onChooseFile, onClose }: RejectedFileSheetProps): ReactNode {
  return (
    <BottomSheet
      title="We can’t restore this file"
      onClose={onClose}
      footer={<Button label="Choose another file" onPress={onChooseFile} />}
    >
      <FailureBanner failure={failure} />
      <Text color="textMuted">Nothing on this phone has changed.</Text>
    </BottomSheet>
  );
}
