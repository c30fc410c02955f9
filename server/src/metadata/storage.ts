const DEGREES = String.raw`(?: ?[°º]+ ?[CF]|℃| ?o?C\b)`;
const READING = String.raw`[-+−–]? ?\d{1,3}`;
const RANGE = String.raw`(?:${READING}(?:${DEGREES}| ?°)? ?(?:[-–~～/]|\.{2,3}|…|to|and|bis|et|[aà]) ?)?`;
const LIMIT = String.raw`(?:(?:[<≤>≥]|at or below|below|under|above|unter|max\.?) ?)?`;
const TEMPERATURE = String.raw`${LIMIT}${RANGE}${READING}${DEGREES}(?: ?± ?\d+${DEGREES}?| or (?:below|colder))?`;

const VERB = String.raw`\b(?:st[o0]r(?:e|age)|keep|lager\w*|conserv\w+|stock\w+|almacen\w+|armazen\w+)`;
const LINKING = String.raw`(?:[:., ]*(?:at|between|from|temp\w*|conditions?|dry|cool|cold|frozen|refrigerated|desiccated|and|bei|entre|[aà]|de))*[:. ]*\n?`;
const CJK_VERB = '(?:保存|储存|贮存|貯法|保管)';
const INSTRUCTIONS = [
  new RegExp(`(?<!not )${VERB}${LINKING}(${TEMPERATURE})`, 'i'),
  new RegExp(String.raw`(?<!not )${VERB}[a-z, ]{1,40} at (${TEMPERATURE})`, 'i'),
  new RegExp(String.raw`${CJK_VERB}[^\x21-\x7e\n]{0,4}:? ?(${TEMPERATURE})`),
  new RegExp(`(${TEMPERATURE})[^ -~\n]{0,4} ?(?:${CJK_VERB}|lagern)`),
  // Beside a thermometer symbol there is no verb. Only a fridge or a freezer is no melting point.
  new RegExp(
    String.raw`(?:^| {2})(\+?2${DEGREES}? ?(?:[-–~]|to) ?\+?8${DEGREES}|-[278]0${DEGREES})(?:$| {2})`,
    'm',
  ),
];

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
  const temperature = INSTRUCTIONS.map((pattern) => pattern.exec(text)?.[1]?.trim()).find(Boolean);
  const conditions = CONDITIONS.filter(([printed]) => printed.test(text)).map(([, name]) => name);
  const phrase = [temperature, ...conditions].filter(Boolean).join(', ');
  return phrase.replace(/^[a-z]/, (first) => first.toUpperCase()) || undefined;
}
