import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelReading, Place, Span } from '@/core/contract';
import { placeFrame } from '@/core/photoFrame';
import { REVIEW_FIELDS } from '@/core/review/fields';
import { printedValues } from '@/core/review/printedValues';
import { placeOfRawText } from '@/core/review/rawTextPlaces';
import { joinWords, rowsOf, wordsFor, wordsOf } from '@/core/review/rawTextRows';
import type { ReviewField, ScanImage } from '@/core/scan';
import { commonText, fieldNames } from '@/i18n/common';
import { rawTextText } from '@/i18n/review';
import type { Action } from '@/ui/components/ActionButton';
import { AppDialog } from '@/ui/components/AppDialog';
import { Pill, PillRow } from '@/ui/components/Pill';
import { Code, Eyebrow } from '@/ui/components/Typography';
import { corner } from '@/ui/theme';

import { PhotoWindow } from '../photos/PhotoWindow';
import { useMeasuredSize } from '../useMeasuredSize';

const CONTEXT_MARGIN = 0.5;

export type TakePrint = (field: ReviewField, text: string, place?: Place) => void;

interface Props {
  reply: LabelReading;
  images: ScanImage[];
  index: number;
  /** Opens another line, or with null closes the dialog. */
  onMove(index: number | null): void;
  onTake: TakePrint;
}

/** One line of the raw text on the photo, with its words to put in a field. */
export function LineDialog({ reply, images, index, onMove, onTake }: Props) {
  const [box, measure] = useMeasuredSize();
  const [pickedStarts, setPickedStarts] = useState<number[]>([]);
  const { rawText } = reply;
  const rows = rowsOf(rawText);
  const row = rows[index];
  if (!row) return null;

  const words = wordsOf(rawText, row);
  const picked = words.filter(({ start }) => pickedStarts.includes(start));
  const wordsTaken = (field: ReviewField) =>
    picked.length > 0 ? picked : wordsFor(field, rawText, words);
  const textFor = (field: ReviewField) => joinWords(rawText, wordsTaken(field));
  const placeOf = (some: Span[]) =>
    placeOfRawText(reply, { start: some[0]?.start ?? row.start, end: some.at(-1)?.end ?? row.end });
  const place = placeOf(picked);
  const image = place && images[place.image];

  function toggle(start: number) {
    const others = pickedStarts.filter((other) => other !== start);
    setPickedStarts(others.length < pickedStarts.length ? others : [...others, start]);
  }
  function take(field: ReviewField) {
    onMove(null);
    onTake(field, textFor(field), placeOf(wordsTaken(field)));
  }
  const move = (label: string, to: number): Action => {
    return { label, kind: 'link', disabled: !rows[to], onPress: () => onMove(to) };
  };

  return (
    <AppDialog
      title={rawTextText.line(index, rows.length)}
      onDismiss={() => onMove(null)}
      actions={[
        move(rawTextText.previous, index - 1),
        move(rawTextText.next, index + 1),
        { label: commonText.close, kind: 'secondary', onPress: () => onMove(null) },
      ]}
    >
      {image && (
        <View onLayout={measure} style={styles.photo}>
          {box && (
            <PhotoWindow
              image={image}
              frame={placeFrame(place, image, CONTEXT_MARGIN)}
              box={box}
              outline={place}
            />
          )}
        </View>
      )}
      <Eyebrow>{rawTextText.words}</Eyebrow>
      <PillRow>
        {words.map(({ start, end }) => (
          <Pill
            key={start}
            role="checkbox"
            checked={pickedStarts.includes(start)}
            onPress={() => toggle(start)}
          >
            <Code>{rawText.slice(start, end)}</Code>
          </Pill>
        ))}
      </PillRow>
      <Eyebrow>{rawTextText.useFor}</Eyebrow>
      <PillRow>
        {REVIEW_FIELDS.filter((field) => printedValues(field, textFor(field)).length > 0).map(
          (field) => (
            <Pill
              key={field}
              spokenLabel={rawTextText.spokenUse(fieldNames[field])}
              onPress={() => take(field)}
            >
              {fieldNames[field]}
            </Pill>
          ),
        )}
      </PillRow>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  photo: { height: 104, borderRadius: corner.control, overflow: 'hidden' },
});
