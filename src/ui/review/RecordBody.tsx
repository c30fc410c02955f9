import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { takePrint } from '@/core/review/edits';
import { REVIEW_FIELDS } from '@/core/review/fields';
import type { History } from '@/core/review/history';
import type { ScanRecord } from '@/core/scan';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/components/Notice';
import { PageScroll } from '@/ui/components/PageScroll';
import { READABLE_WIDTH, space } from '@/ui/theme';

import { CheckSummary } from './CheckSummary';
import { FieldEditor } from './fields/FieldEditor';
import { HistoryCard } from './history/HistoryCard';
import { MetadataCard } from './metadata/MetadataCard';
import { Gallery } from './photos/Gallery';
import { PhotosRemovedNotice } from './photos/PhotosRemovedNotice';
import { PhotoViewer, type ViewerTarget } from './photos/PhotoViewer';
import { RawTextCard } from './rawText/RawTextCard';
import { SameLotNotice } from './SameLotNotice';
import type { FieldTargets, FormPart } from './useFieldTargets';
import type { ReviewForm } from './useReviewForm';

const SIDE_BY_SIDE_WIDTH = 720;

interface Props {
  record: ScanRecord;
  history: History;
  form: ReviewForm;
  targets: FieldTargets;
}

export function RecordBody({ record, history, form, targets }: Props) {
  const { width, height } = useWindowDimensions();
  const [viewed, setViewed] = useState<ViewerTarget | null>(null);
  const { images } = record;
  const { reply } = form;
  const sideBySide = width >= SIDE_BY_SIDE_WIDTH;
  const outlined = form.activeField ?? form.fieldsToCheck[0];

  function showPart(part: FormPart) {
    if (part !== 'metadata') form.setActiveField(part);
    targets.scrollTo(part);
  }

  const gallery = images.length > 0 && (
    <Gallery
      images={images}
      reply={reply}
      outline={outlined && form.sheet.notes[outlined].place}
      onOpen={(index) => setViewed({ index })}
      style={sideBySide ? styles.besideForm : { height: Math.min(0.56 * width, 0.3 * height) }}
    />
  );

  return (
    <View style={styles.body}>
      {sideBySide && gallery}
      <View style={styles.form}>
        <PageScroll ref={(view) => targets.attachScroller(view)}>
          <View
            ref={(view) => targets.attachView('content', view)}
            collapsable={false}
            style={styles.content}
          >
            {!sideBySide && gallery}
            {record.photosRemovedAt && <PhotosRemovedNotice removedAt={record.photosRemovedAt} />}
            {form.wasRestored && <Notice tone="accent" icon="history" {...reviewText.restored} />}
            <CheckSummary form={form} onShow={showPart} />
            <SameLotNotice scanId={record.id} values={form.values} />
            {REVIEW_FIELDS.map((field) => (
              <FieldEditor
                key={field}
                field={field}
                form={form}
                images={images}
                targets={targets}
                onShowPlace={(place) => setViewed({ index: place.image, place })}
              />
            ))}
            <View ref={(view) => targets.attachView('metadata', view)} collapsable={false}>
              <MetadataCard form={form} />
            </View>
            {reply && (
              <RawTextCard
                key={form.sheet.readingId}
                reply={reply}
                values={form.values}
                images={images}
                onTake={(field, text, place) => {
                  form.edit((sheet) => takePrint(sheet, field, text, place));
                  showPart(field);
                }}
              />
            )}
            <HistoryCard history={history} />
          </View>
        </PageScroll>
      </View>
      {viewed && (
        <PhotoViewer
          images={images}
          reply={reply}
          target={viewed}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 2 * READABLE_WIDTH,
    alignSelf: 'center',
  },
  besideForm: { flex: 1, margin: space.lg, marginRight: 0 },
  form: { flex: 1.1 },
  content: { gap: space.md },
});
