import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Place } from '@/core/contract';
import type { Size } from '@/core/photoFrame';
import type { ReviewField, ScanImage } from '@/core/scan';
import { fieldNames } from '@/i18n/common';
import { photoText } from '@/i18n/photos';
import { corner, space, useColors } from '@/ui/theme';

import { EvidenceCrop, insetCropSize, plainCropSize, stripCropSize } from '../photos/EvidenceCrop';
import type { FieldTargets } from '../useFieldTargets';
import { useMeasuredSize } from '../useMeasuredSize';
import type { ReviewForm } from '../useReviewForm';
import { ExpiryCaption } from './ExpiryCaption';
import { FieldBox, UNIT_BOX_WIDTH } from './FieldBox';
import { FieldHeading } from './FieldHeading';
import { FieldProblem, FieldQuestion } from './FieldQuestion';
import { UnitPills } from './UnitPills';

const CHARACTER_WIDTH = 9.6;
const WIDEST_INSET = 180;
const CROP_GAP = 6;

interface Props {
  field: ReviewField;
  form: ReviewForm;
  images: ScanImage[];
  targets: FieldTargets;
  onShowPlace(place: Place): void;
}

export function FieldEditor({ field, form, images, targets, onShowPlace }: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [row, measureRow] = useMeasuredSize();
  const marker = form.markerOf(field);
  const needsLook = form.fieldsToCheck.includes(field);
  // The large crop outstays its marker, because the user is still copying from it.
  const [largeCrop, setLargeCrop] = useState(needsLook);
  if (needsLook && !largeCrop) setLargeCrop(true);

  const { place } = form.sheet.notes[field];
  const image = place && images[place.image];
  const evidence = row && image && { image, place };
  const hasUnit = field === 'quantity';
  const textWidth = (form.textOf(field).length + 1.5) * CHARACTER_WIDTH * fontScale + space.xl;
  const boxWidth = (row?.width ?? 0) - (hasUnit ? UNIT_BOX_WIDTH + space.sm : 0);
  const room = Math.min(boxWidth - textWidth, WIDEST_INSET);
  const inset = evidence && !largeCrop ? insetCropSize(evidence, room) : undefined;
  const cropSizeAbove = largeCrop ? stripCropSize : plainCropSize;

  const crop = (box: Size) =>
    evidence && (
      <EvidenceCrop
        {...evidence}
        box={box}
        label={photoText.showField(fieldNames[field])}
        onPress={() => onShowPlace(evidence.place)}
        style={inset ? styles.insetCrop : styles.cropAbove}
      />
    );
  const highlight = { backgroundColor: colors.warningContainer, borderColor: colors.warning };

  return (
    <View
      ref={(view) => targets.attachView(field, view)}
      role="group"
      collapsable={false}
      style={styles.field}
    >
      <FieldHeading field={field} form={form} />
      <View collapsable={false} style={[styles.body, needsLook && [styles.card, highlight]]}>
        {evidence && !inset && crop(cropSizeAbove(evidence, row.width, textWidth))}
        <View onLayout={measureRow} style={styles.row}>
          <View style={styles.boxAndCrop}>
            <FieldBox box={field} form={form} targets={targets} inset={inset?.width} />
            {inset && crop(inset)}
          </View>
          {hasUnit && <FieldBox box="unit" form={form} targets={targets} />}
        </View>
        <FieldProblem field={field} form={form} />
        {field === 'expirationDate' && <ExpiryCaption form={form} />}
        {marker && <FieldQuestion field={field} form={form} marker={marker} />}
        {hasUnit && form.activeField === field && <UnitPills form={form} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  body: { gap: space.sm },
  card: { padding: space.sm, borderRadius: corner.card, borderWidth: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  boxAndCrop: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  cropAbove: { alignSelf: 'flex-start' },
  insetCrop: { position: 'absolute', right: CROP_GAP },
});
