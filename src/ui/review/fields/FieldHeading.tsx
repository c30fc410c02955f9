import { StyleSheet, View } from 'react-native';

import type { ReviewField } from '@/core/scan';
import { fieldNames } from '@/i18n/common';
import { fieldText } from '@/i18n/review';
import { Badge } from '@/ui/components/Badge';
import { Eyebrow } from '@/ui/components/Typography';
import { space } from '@/ui/theme';

import type { ReviewForm } from '../useReviewForm';

export function FieldHeading({ field, form }: { field: ReviewField; form: ReviewForm }) {
  const marker = form.markerOf(field);
  return (
    <View style={styles.heading}>
      <Eyebrow>{fieldNames[field]}</Eyebrow>
      {marker && (
        <Badge label={fieldText.check} tone={marker === 'missing' ? 'neutral' : 'warning'} />
      )}
      {form.sheet.notes[field].barcodeAgrees && (
        <Badge label={fieldText.barcodeAgrees} tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 22,
  },
});
