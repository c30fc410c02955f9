import type { PrintedSize } from '@/core/quantity';

import { barcodeClaims } from '../barcodes/claims';
import { assign, type Choice } from './assign';
import { checkAgainstBarcodes } from './barcodeCheck';
import { CONVINCING, PLAUSIBLE, type Candidate, type Field } from './candidate';
import { codeCandidates } from './codes/codeCandidates';
import { expiryCandidates } from './expiryCandidates';
import type { Label } from './label/label';
import { logoLines, makerCandidates } from './maker/makerCandidates';
import type { Mention } from './maker/mentions';
import { nameCandidates } from './name/nameCandidates';
import { settle } from './settle';
import { sizeCandidates } from './size/sizeCandidates';

interface ChosenFields {
  fields: Record<Field, Candidate | undefined>;
  size?: PrintedSize;
}

/** Makers come first, as they hint at the codes' shapes; the name is what the rest leave over. */
export function chooseFields(label: Label, mentions: Mention[]): ChosenFields {
  const claims = barcodeClaims(label.photos);
  const decide = (field: Field, choice?: Choice) =>
    checkAgainstBarcodes(field, settle(field, choice), claims, label.rawText);

  const makers = makerCandidates(label, mentions);
  const mentionsScoring = (least: number) =>
    mentions.filter((mention) =>
      makers.some(({ score, excerpts }) => score >= least && excerpts.includes(mention)),
    );

  const named = new Set(mentionsScoring(PLAUSIBLE).map(({ meaning }) => meaning.maker));
  const codes = codeCandidates(label, [...named], claims);
  const [catalog, lot, expiry] = assign([
    codes.catalogNumber,
    codes.lotNumber,
    expiryCandidates(label, claims),
  ]);
  const catalogNumber = decide('catalogNumber', catalog);
  const [size] = assign([sizeCandidates(label, catalogNumber, lot?.chosen)]);

  const taken = [catalog, lot, expiry].flatMap((choice) =>
    choice?.chosen && choice.chosen.score >= CONVINCING ? choice.chosen.excerpts : [],
  );
  const [name, maker] = assign([
    nameCandidates(
      label,
      [...taken, ...mentionsScoring(CONVINCING), ...logoLines(label, makers)],
      makers.some(({ score }) => score >= CONVINCING),
    ),
    makers,
  ]);

  const fields = {
    reagentName: decide('reagentName', name),
    manufacturer: decide('manufacturer', maker),
    catalogNumber,
    lotNumber: decide('lotNumber', lot),
    expirationRaw: decide('expirationRaw', expiry),
    quantity: decide('quantity', size),
  };
  // With photos of two bottles, even a value that has no rival may belong to the other one.
  if (Object.values(fields).some((field) => field?.hasOtherLabel)) {
    for (const field of Object.values(fields)) if (field) field.doubt = 'viewsDisagree';
  }
  return { fields, size: size?.chosen?.size };
}
