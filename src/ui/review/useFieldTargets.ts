import { useState } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';

import { SCAN_FIELDS, type ReviewField, type ScanField } from '@/core/scan';
import { space } from '@/ui/theme';

export type FormPart = ReviewField | 'metadata';

function createTargets() {
  let scroller: ScrollView | null = null;
  const views = new Map<FormPart | 'content', View | null>();
  const boxes = new Map<ScanField, TextInput | null>();

  return {
    attachScroller: (view: ScrollView | null) => void (scroller = view),
    attachView: (name: FormPart | 'content', view: View | null) => void views.set(name, view),
    attachBox: (box: ScanField, input: TextInput | null) => void boxes.set(box, input),

    focusAfter(box: ScanField) {
      const next = SCAN_FIELDS[SCAN_FIELDS.indexOf(box) + 1];
      if (next) boxes.get(next)?.focus();
    },

    scrollTo(part: FormPart) {
      const content = views.get('content');
      if (!content) return;
      views
        .get(part)
        ?.measureLayout(content, (_, top) => scroller?.scrollTo({ y: top + space.sm }));
    },
  };
}

export type FieldTargets = ReturnType<typeof createTargets>;

/** Scrolls to a field, and moves the focus from box to box. */
export function useFieldTargets(): FieldTargets {
  return useState(createTargets)[0];
}
