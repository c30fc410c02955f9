import { Redirect } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { SCAN_MODES } from '@/core/photoRules';
import { awaitsExtraction } from '@/core/status';
import { modeNames } from '@/i18n/common';
import { newScanText } from '@/i18n/newScan';
import { CameraSheet } from '@/ui/camera/CameraSheet';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { PageSpinner } from '@/ui/components/PageMessage';
import { pageStyles } from '@/ui/components/PageScroll';
import { Segmented } from '@/ui/components/Segmented';
import { space } from '@/ui/theme';

import { DraftActions } from './DraftActions';
import { DraftPhotos } from './DraftPhotos';
import { PhotoSources } from './PhotoSources';
import { SecondPhotoDialog } from './SecondPhotoDialog';
import { useNewScan } from './useNewScan';

const TIP_ICONS = { standard: 'crop-free', advanced: 'rotate-360' } as const;

export function NewScanScreen() {
  const scan = useNewScan();
  const { id, mode, status, loading, adding } = scan.draft;

  if (status && !awaitsExtraction(status)) return <Redirect href={`/processing/${id}`} />;
  return (
    <Page title={newScanText.title} exit="close">
      {loading ? (
        <PageSpinner />
      ) : (
        <>
          <ScrollView contentContainerStyle={[pageStyles.column, styles.content]}>
            <Segmented
              label={newScanText.mode}
              values={SCAN_MODES}
              names={modeNames}
              value={mode}
              onChange={scan.changeMode}
            />
            <Notice tone="neutral" icon={TIP_ICONS[mode]} {...newScanText.tips[mode]} />
            <DraftPhotos scan={scan} />
          </ScrollView>
          <PhotoSources scan={scan} />
          <DraftActions draft={scan.draft} gainedPhotos={scan.gainedPhotos} />
        </>
      )}
      {scan.cameraOpen && <CameraSheet scan={scan} />}
      {scan.secondPhoto && !adding && <SecondPhotoDialog scan={scan} />}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, paddingBottom: 0 } });
