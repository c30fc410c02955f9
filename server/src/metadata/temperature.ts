const DEGREE_MARK = `[°º"'*o]`;
const DEGREES = String.raw`(?: ?${DEGREE_MARK}{0,2} ?C(?![a-z])|℃| ?°F)`;
const READING = String.raw`[-+−–]? ?\d{1,3}`;
const UP_TO = String.raw` ?(?:[-–~～/…]|\.[. ]{0,4}|to|and|bis|et|[aà]) ?`;
const LIMIT = String.raw`(?:[<≤>≥]|at or below|below|under|above|unter|max\.?) ?`;
const RANGE = String.raw`${READING}(?:${DEGREES}| ?°)?(?!\.\d)${UP_TO}${READING}${DEGREES}`;
/** One temperature, but not the first half of a range whose end was lost. */
const SINGLE = String.raw`(?:${LIMIT})?${READING}(?= ?[°º℃])${DEGREES}(?! ?(?:[-–~+]|to?\b(?! [a-z])|bis))`;
const TEMPERATURE = String.raw`(${RANGE}|${SINGLE}(?: ?± ?\d+${DEGREES}?| or (?:below|colder))?)`;

const VERB = String.raw`(?<!not )\b(?:st[o0]r(?:e|age)|keep|lager\w*|conserv\w+|stock\w+|almacen\w+|armazen\w+)`;
const LINKING = String.raw`(?:[:., ]{0,3}(?:at|between|from|temp[a-z]*|conditions?|dry|cool|frozen|refrigerated|bei|entre|[aà]|de)){0,4}`;
const CJK_VERB = '(?:保存|储存|贮存|貯法|保管)';
const INSTRUCTIONS = [
  String.raw`${VERB}${LINKING}[:.( ]*\n?${TEMPERATURE}`,
  String.raw`${VERB}[a-z, ]{1,40} at ${TEMPERATURE}`,
  String.raw`${CJK_VERB}[^!-~\n]{0,4}:? ?${TEMPERATURE}`,
  String.raw`${TEMPERATURE}[^ -~\n]{0,4} ?(?:${CJK_VERB}|lagern)`,
].map((pattern) => new RegExp(pattern, 'i'));

const ALONE = new RegExp(`^${READING} ?°C$`);
/** With no verb, only a fridge or a freezer cannot be a melting point. */
const COLD = new RegExp(String.raw`^(?:\+?2${DEGREES}?${UP_TO}\+?8|-[278]0)${DEGREES}$`);
const WARMEST_STORE = 40;

/** The thermometer symbol has no verb, and its two limits stand apart. */
function besideSymbol(runs: string[]): string | undefined {
  const limits = runs.filter((run) => ALONE.test(run)).map((run) => parseInt(run, 10));
  const [low, high] = [Math.min(...limits), Math.max(...limits)];
  // Limits either side of zero more likely lost a minus sign.
  const isRange = limits.length === 2 && low < high && low * high > 0 && high <= WARMEST_STORE;
  return isRange ? `${low}°C to ${high}°C` : undefined;
}

/** The storage temperature as printed, with its degree signs mended. */
export function storageTemperatureIn(text: string): string | undefined {
  const runs = text.split(/\n| {2}/);
  const printed =
    besideSymbol(runs) ??
    INSTRUCTIONS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ??
    runs.find((run) => COLD.test(run));
  // Nothing is kept at exactly 8 °C: that is a fridge's upper limit, and the lower one was lost.
  if (!printed || /^\+? ?8 ?[°º℃]+ ?C?$/i.test(printed.trim())) return undefined;
  return printed
    .trim()
    .replace(/ ?(?:\.(?!\d)[. ]*|…) ?(?=[-+\d])/, ' to ')
    .replace(new RegExp(`(?<=\\d)(?! ?°F)${DEGREES}`, 'gi'), '°C');
}
