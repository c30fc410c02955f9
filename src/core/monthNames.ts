import { plainPrint } from './plainPrint';

/** English, German, French, Spanish, Italian, Portuguese, Dutch and Russian, January first. */
const NAMES = [
  'jan january januar jänner janv janvier ene enero gen gennaio janeiro januari янв январь января',
  'feb febr february februar fév févr février febrero febbraio fevereiro februari фев февраль февраля',
  'mar march märz maerz mrz mars marzo março mrt maart мар март марта',
  'apr april avr avril abr abril aprile апр апрель апреля',
  'may mai mayo mag maggio maio mei май мая',
  'jun june juni juin junio giu giugno junho июн июнь июня',
  'jul july juli juil juill juillet julio lug luglio julho июл июль июля',
  'aug august aoû août ago agosto augustus авг август августа',
  'sep sept september septembre septiembre set settembre setembro сен сентябрь сентября',
  'oct october okt oktober octobre octubre ott ottobre out outubro окт октябрь октября',
  'nov november novembre noviembre novembro ноя ноябрь ноября',
  'dec december dez dezember décembre dic diciembre dicembre dezembro дек декабрь декабря',
];

export const MONTH_BY_NAME: ReadonlyMap<string, number> = new Map(
  NAMES.flatMap((names, index) =>
    plainPrint(names)
      .split(' ')
      .map((name) => [name, index + 1] as const),
  ),
);
