import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoUri } from '@/hooks/photoUri';
import { commonText } from '@/i18n/common';
import { useColors } from '@/ui/theme';

import { Icon } from './Icon';

interface Props {
  /** The stored file's relative name. */
  name: string;
  /** Leave it out where the text beside the photo says it all. */
  description?: string;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ name, description = '', fit = 'cover', style }: Props) {
  const colors = useColors();
  const uri = usePhotoUri(name);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {uri === null && (
        <View role="img" accessible aria-label={commonText.photoMissing}>
          <Icon name="image-off-outline" color={colors.onSurfaceVariant} size={24} />
        </View>
      )}
      {!!uri && (
        // A disk cache would keep a copy after the scan is deleted.
        <Image
          source={{ uri }}
          accessibilityLabel={description}
          contentFit={fit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
