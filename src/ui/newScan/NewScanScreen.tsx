import { Redirect } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCAN_MODES } from '@/core/photoRules';
import { awaitsExtraction } from '@/core/status';
import { modeNames } from '@/i18n/common';
import { newScanText } from '@/i18n/newScan';
import { CameraSheet } from '@/ui/camera/CameraSheet';
import { Page } from '@/ui/components/Page';
import { PageSpinner } from '@/ui/components/PageMessage';
import { pageStyles } from '@/ui/components/PageScroll';
import { Segmented } from '@/ui/components/Segmented';
import { space } from '@/ui/theme';

import { DraftActions } from './DraftActions';
import { DraftPhotos } from './DraftPhotos';
import { Guidance } from './Guidance';
import { PhotoSources } from './PhotoSources';
import { SecondPhotoDialog } from './SecondPhotoDialog';
import { useNewScan } from './useNewScan';

export function NewScanScreen() {
  const scan = useNewScan();
  const { id, mode, status, loading, adding } = scan.draft;
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (scan.problems.length > 0) scroller.current?.scrollTo({ y: 0 });
  }, [scan.problems]);

  if (status && !awaitsExtraction(status)) return <Redirect href={`/processing/${id}`} />;
  return (
    <Page title={newScanText.title} exit="close">
      {loading ? (
        <PageSpinner />
      ) : (
        <>
          <ScrollView ref={scroller} contentContainerStyle={[pageStyles.column, styles.content]}>
            <Segmented
              label={newScanText.mode}
              values={SCAN_MODES}
              names={modeNames}
              value={mode}
              onChange={scan.changeMode}
            />
            <Guidance mode={mode} problems={scan.cameraOpen ? [] : scan.problems} />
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
