import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MOST_PHOTOS } from '@/core/draft';
import { PHOTO_COUNTS, type ScanMode } from '@/core/photoRules';
import type { ScanImage } from '@/core/scan';
import { usePastDoubleTap } from '@/hooks/doubleTap';
import { photoText } from '@/i18n/photos';
import { Icon } from '@/ui/components/Icon';
import { Photo } from '@/ui/components/Photo';
import { corner, overPhoto, space, useColors } from '@/ui/theme';

const POSITIONS = Array.from({ length: MOST_PHOTOS }, (_, index) => index + 1);
const WIDEST = 440;
// Makes the cross a full touch target by reaching outwards, so that it leaves the photo tappable.
const CROSS_REACH = { top: space.md, right: space.sm, left: space.sm, bottom: space.xs };

interface Props {
  mode: ScanMode;
  images: ScanImage[];
  onRemove(imageId: string): void;
  onShow?(imageId: string): void;
}

export function PhotoStrip({ mode, images, onRemove, onShow }: Props) {
  const { min, max } = PHOTO_COUNTS[mode];
  return (
    <View style={styles.strip}>
      {POSITIONS.map((position) => {
        const image = images[position - 1];
        return (
          <View key={image?.id ?? position} style={styles.slot}>
            {image && <Thumbnail image={image} onRemove={onRemove} onShow={onShow} />}
            {!image && position <= max && <Vacancy position={position} needed={position <= min} />}
          </View>
        );
      })}
    </View>
  );
}

function Thumbnail({
  image,
  onRemove,
  onShow,
}: { image: ScanImage } & Pick<Props, 'onRemove' | 'onShow'>) {
  const position = image.order + 1;
  const removable = usePastDoubleTap(position);
  const photo = <Photo name={image.thumbnailUri} style={styles.tile} />;
  return (
    <>
      {onShow ? (
        <Pressable
          role="button"
          aria-label={photoText.show(position)}
          onPress={() => onShow(image.id)}
          style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
          {photo}
        </Pressable>
      ) : (
        photo
      )}
      <Pressable
        role="button"
        aria-label={photoText.remove(position)}
        onPress={() => onRemove(image.id)}
        disabled={!removable}
        hitSlop={CROSS_REACH}
        style={({ pressed }) => [styles.cross, pressed && styles.pressed]}
      >
        <View style={styles.disc}>
          <Icon name="close" color={overPhoto.text} size={16} />
        </View>
      </Pressable>
    </>
  );
}

function Vacancy({ position, needed }: { position: number; needed: boolean }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles.vacancy,
        { borderColor: needed ? colors.primary : colors.outline },
      ]}
    >
      <Text
        variant="bodyLarge"
        style={{ color: needed ? colors.primary : colors.onSurfaceVariant }}
      >
        {position}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.sm,
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
  },
  slot: { flex: 1, aspectRatio: 1 },
  tile: { flex: 1, borderRadius: corner.control },
  vacancy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  cross: { position: 'absolute', top: -space.xs, right: -space.xs, padding: space.xs },
  disc: { padding: space.xs, borderRadius: corner.pill, backgroundColor: overPhoto.scrim },
  pressed: { opacity: 0.6 },
});
