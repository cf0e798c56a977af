import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius } from '@/theme/layout';

interface StoredPhotoProps {
  fileName: string | null | undefined;
  /** The side of a square thumbnail. Use `style` for any other shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Rendered over the photo. */
  children?: ReactNode;
}

/** A photo from the account's directory, over a placeholder that shows when the file is missing. */
export function StoredPhoto({ fileName, size, style, children }: StoredPhotoProps): ReactNode {
  const styles = useStyles();
  const { photoStore } = useServices();
  const userId = useAppSelector((state) => state.session.current?.user.id);
  const uri = userId && fileName ? photoStore.getDirectory(userId).getPhotoUri(fileName) : null;

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      <Icon name="image-outline" color="primary" />
      {/* A disk cache would keep a copy after the photo is deleted. */}
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.primarySurface,
    overflow: 'hidden',
  },
}));
