import { storageTemperatureIn } from './temperature';

const CONDITIONS: [printed: RegExp, name: string][] = [
  [/\b(?:stor\w+|keep)[a-z: ]{0,20}\b(?:room temp|ambient|RT\b)/i, 'room temperature'],
  [/\b(?:store|keep) refrigerated/i, 'keep refrigerated'],
  [/\b(?:store|keep) frozen/i, 'keep frozen'],
  [/\bdo ?not ?freeze/i, 'do not freeze'],
  [/\bstore in a (?:dry,? (?:and )?)?cool\b/i, 'keep cool'],
  [
    /\b(?:store|keep)[a-z,& ]{0,20}\b(?:dry|desiccated)\b|protect(?:ed)? from moisture/i,
    'keep dry',
  ],
  [
    /(?:protect(?:ed)?|away) from light|\b(?:store|keep)[a-z, ]{0,20}\bdark\b|避光|遮光/i,
    'protect from light',
  ],
  [/\bunder (?:inert|argon|nitrogen)/i, 'under inert gas'],
];

/** How a label says to keep its contents: the temperature as printed, then any other conditions. */
export function storageIn(text: string): string | undefined {
  const conditions = CONDITIONS.filter(([printed]) => printed.test(text)).map(([, name]) => name);
  const phrase = [storageTemperatureIn(text), ...conditions].filter(Boolean).join(', ');
  return phrase.replace(/^[a-z]/, (first) => first.toUpperCase()) || undefined;
}
