import { StyleSheet, View } from 'react-native';

import { newScanText } from '@/i18n/newScan';
import { ActionRow } from '@/ui/components/ActionBar';
import { pageStyles } from '@/ui/components/PageScroll';
import { space } from '@/ui/theme';

import type { NewScan } from './useNewScan';

/** Camera and Library. They do not scroll, so the thumb finds them in one place for every bottle. */
export function PhotoSources({ scan }: { scan: NewScan }) {
  const shared = { kind: 'secondary', disabled: scan.draft.adding } as const;
  return (
    <View style={[pageStyles.column, styles.sources]}>
      <ActionRow
        actions={[
          {
            ...shared,
            label: newScanText.camera,
            icon: 'camera-outline',
            onPress: scan.openCamera,
          },
          {
            ...shared,
            label: newScanText.library,
            icon: 'image-multiple-outline',
            onPress: scan.openLibrary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sources: { paddingVertical: space.md } });
