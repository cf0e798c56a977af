import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

interface RecordMenuProps {
  /** The user's word for the record, such as "checklist". */
  recordType: string;
  title: string;
  iconColor?: ColorName;
  renderRenameSheet: (onClose: () => void) => ReactNode;
  deletionMessage: string;
  /** Resolves to whether the record was deleted, in which case its screen closes. */
  onDelete: () => Promise<boolean>;
}

/** The header menu of a record's screen, which renames or deletes the record. */
export function RecordMenu({
  recordType,
  title,
  iconColor,
  renderRenameSheet,
  deletionMessage,
  onDelete,
}: RecordMenuProps): ReactNode {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deleteLabel = `Delete ${recordType}`;

  async function deleteAndGoBack(): Promise<void> {
    if (await onDelete()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More options"
        color={iconColor}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          items={[
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
            {
              label: deleteLabel,
              icon: 'trash-can-outline',
              tone: 'danger',
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && renderRenameSheet(closeSheet)}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete this ${recordType}?`}
          message={deletionMessage}
          confirmLabel={deleteLabel}
          onConfirm={deleteAndGoBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
