import { surveyLabel } from '../../fields/label/label';
import { transcribe } from '../../transcript/transcribe';
import { findMetadata } from '../findMetadata';

const NO_FIELDS = { lotNumber: null, catalogNumber: null, expirationRaw: null, quantity: null };

export const metadataOn = (photos, chosen = {}) =>
  findMetadata(surveyLabel(transcribe(photos)), { ...NO_FIELDS, ...chosen });
