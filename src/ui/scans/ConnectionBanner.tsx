import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExtractAll, useExtractionBlock } from '@/hooks/extraction';
import { useOnline } from '@/hooks/network';
import { scansText } from '@/i18n/scans';
import { Notice } from '@/ui/components/Notice';
import { pageStyles } from '@/ui/components/PageScroll';
import { space } from '@/ui/theme';

function useBanner(searching: boolean): ComponentProps<typeof Notice> | null {
  const online = useOnline();
  const block = useExtractionBlock();
  const { waiting, progress, start, stop } = useExtractAll();
  const text = scansText.waiting;

  if (!online) return { tone: 'warning', icon: 'cloud-off-outline', ...scansText.offline };
  if (progress) {
    return {
      tone: 'accent',
      icon: 'progress-upload',
      title: text.progress(progress.done + 1, progress.total),
      action: { label: text.stop, onPress: stop },
    };
  }
  if (block || searching || waiting === 0) return null;
  return {
    tone: 'accent',
    icon: 'tray-full',
    title: text.title(waiting),
    action: { label: text.extractAll, onPress: start },
  };
}

/** Says that the device is offline and, once it is back, offers to send the drafts that waited. */
export function ConnectionBanner({ searching }: { searching: boolean }) {
  const banner = useBanner(searching);
  if (!banner) return null;
  return (
    <View aria-live="polite" style={[pageStyles.column, styles.banner]}>
      <Notice {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: 0, paddingBottom: space.md } });
