import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { DevMenu, type DevMenuProps } from './DevMenu';

/** A narrow tab at the edge of the window, inside the app's screen margin. */
export function DevMenuButton(props: Omit<DevMenuProps, 'onClose'>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="wrench" color="onPrimary" size={13} />
      </Touchable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <DevMenu {...props} onClose={() => setIsOpen(false)} />
      </Modal>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.accent,
  },
}));
