// Takes amounts of money out of text that a stranger will read. When in doubt, a figure goes.
import { CURRENCIES } from "../money/currencies";
import { fold } from "./fold";

export const LEFT_OUT = "[…]";

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/).map(fold));

const CURRENCY_NAMES =
  wordSet(`usd eur gbp cad aud nzd chf sek nok dkk dollar dollars bucks grand euro euros pound
  pounds quid guineas gns franc francs franken fr sfr dm lire yen kr kronor kroner zł kč rs rupees rand pesos руб 円 元 원`);
const MONEY_WORDS =
  wordSet(`cost costs price prices priced paid spent total amount value valued valuation worth fee
  fees charge premium deposit quote quoted budget kosten preis betrag wert bezahlt prix coût payé precio prezzo prijs`);
const LINKING_WORDS = wordSet("of at was is me us him her them about around over only just");
const UNITS =
  wordSet(`nm lb lbs lbf ft ftlb inch inches mm cm thou psi bar kpa km kms mi miles mph mpg rpm hp bhp kw cc
  ci l ml litre litres liter liters qt quarts pints gal gallons kg g oz v volt volts w ah amp amps degrees h hr hrs hours
  minutes days weeks months years st nd rd th`);
const MONTHS =
  wordSet(`jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december`);
const BEFORE_YEAR = wordSet("in since until the a");
// Only their case tells these from units and words.
const CURRENCY_MARKS = ["Ft", "RM", "Rp"];
// Codes that are more often words, as in "ALL 4 TYRES".
const WORDLIKE_CODES = ["ALL", "BOB", "CUP", "GEL", "MOP", "PEN", "TOP", "TRY"];

/** A number with its separators and scale, or several that are joined as in a range or a date. */
const FIGURE =
  /\p{Nd}+(?:(?:[.,'’:/]|k?(?: ?[-–] ?| to )|\s(?=\d{3}(?!\d)))\p{Nd}+)*(?:[.,][-–—]+|(?:k|m| thousand| million)(?![\p{L}\d]))?/giu;
const DATE_OR_TIME =
  /^(\d{4}-\d\d-\d\d|\d\d?([-./])\d\d?\2(\d\d){1,2}|\d\d?\/(19|20)\d\d|(19|20)\d\d-\d\d|\d\d?(:\d\d)+)$/;
const YEAR = /^(18|19|20)\d\d$/;
/** The importer writes a column that it has no field for as "Label: cell". */
const LABEL = /^.*?:(\s+|$)/;
const NUMBER_LABEL =
  /(\b(numbers?|no|nr|id|code|ref|serial|vin|reg|phone|size|ratio|qty|quantity|mileage|odometer)|nummer|#)\W*$|^(n[uú]m[eé]ro|n°)\s/i;
const DATE_LABEL = /(\b(date|built)|datum|baujahr)\W*$|^(date|year)\b/i;
const NEARBY = 40;

interface Figure {
  before: string;
  text: string;
  after: string;
}
type AmountTest = (figure: Figure) => boolean;

const wordsOf = (text: string): string[] => text.match(/\p{L}+/gu) ?? [];
const wordBefore = ({ before }: Figure): string => /(\p{L}+)[.:]?\s*-?$/u.exec(before)?.[1] ?? "";
const wordAfter = ({ after }: Figure): string => /^[\s(-]*(\p{L}+)/u.exec(after)?.[1] ?? "";

const isCurrency = (word: string): boolean =>
  CURRENCY_NAMES.has(fold(word)) ||
  CURRENCY_MARKS.includes(word) ||
  (CURRENCIES.includes(word) && !WORDLIKE_CODES.includes(word));

function hasCurrency(figure: Figure): boolean {
  // In "1998 $9,000" the sign is not the year's.
  const hasSign =
    /\p{Sc}[\s(−-]*\.?$/u.test(figure.before) || /^(\p{Sc}|\s+\p{Sc}(?!\d))/u.test(figure.after);
  return hasSign || isCurrency(wordBefore(figure)) || isCurrency(wordAfter(figure));
}

function isDate(figure: Figure): boolean {
  const [previous, next] = [fold(wordBefore(figure)), fold(wordAfter(figure))];
  if (figure.text.split(/ (?:-|–|to) /).every((part) => DATE_OR_TIME.test(part))) return true;
  if (/^\d\d?$/.test(figure.text)) return MONTHS.has(previous) || MONTHS.has(next);
  const lastWord = fold(wordsOf(figure.before).pop() ?? "");
  return YEAR.test(figure.text) && (BEFORE_YEAR.has(previous) || MONTHS.has(lastWord));
}

const isMeasure = (figure: Figure): boolean =>
  UNITS.has(fold(wordAfter(figure))) || /^(\s?[%°]|"|\s?N[·. -]m| R\d\d| V\d)/.test(figure.after);

/** Such as GFE-121, 20W-50 and #4. */
function isInCode({ before, text, after }: Figure): boolean {
  // Cents or thousands make "R4,200" a sum in rand.
  if (/[.,]\d\d/.test(text)) return false;
  return /([A-Z]-?|\dw-?|#|\b(SAE|DOT) )$/.test(before) || /^([A-Z]+|w)-?\d/.test(after);
}

/** Such as "4 new plugs". */
const isCount = ({ text, after }: Figure): boolean => /^\d$/.test(text) && /^ (?!each|per)\p{L}/u.test(after);

const mayBeAmount: AmountTest = (figure) =>
  hasCurrency(figure) || !(isDate(figure) || isMeasure(figure) || isInCode(figure) || isCount(figure));

const isAmountInProse: AmountTest = (figure) => {
  const clause = /[\p{L}\s:]*$/u.exec(figure.before)?.[0] ?? "";
  const words = wordsOf(clause).map(fold);
  const lead = words.filter((word) => !LINKING_WORDS.has(word)).pop() ?? "";
  const isSale = /\b(bought|purchased|sold|insured)\b.* for $/i.test(figure.before);
  return MONEY_WORDS.has(lead) || isSale ? mayBeAmount(figure) : hasCurrency(figure);
};

/** A label may be in any language, so only one that is known to name something else lets a bare number print. */
function testUnder(label: string): AmountTest {
  const namesMoney =
    /\p{Sc}/u.test(label) || wordsOf(label).some((word) => MONEY_WORDS.has(fold(word)) || isCurrency(word));
  if (DATE_LABEL.test(label) && !namesMoney)
    return (figure) => (YEAR.test(figure.text) ? hasCurrency(figure) : mayBeAmount(figure));
  if (namesMoney) return (figure) => hasCurrency(figure) || !(isDate(figure) || isMeasure(figure));
  return NUMBER_LABEL.test(label) ? isAmountInProse : mayBeAmount;
}

const leaveOut = (line: string, isAmount: AmountTest): string =>
  line.replace(FIGURE, (text: string, start: number) => {
    const end = start + text.length;
    const before = line.slice(Math.max(0, start - NEARBY), start);
    return isAmount({ before, text, after: line.slice(end, end + NEARBY) }) ? LEFT_OUT : text;
  });

const wasOnlyAmounts = (text: string): boolean =>
  text.includes(LEFT_OUT) && !/\d/.test(text) && wordsOf(text).every(isCurrency);

/** For what the owner wrote: a figure goes if a currency or a word like "paid" shows it to be money. */
export const proseWithoutAmounts = (text: string): string =>
  text
    .split("\n")
    .map((line) => leaveOut(line, isAmountInProse))
    .join("\n");

/** A note is prose up to its first label. From there it may be a sheet's cells, each running to the next label. */
export function noteWithoutAmounts(note: string): string {
  let isAmount = isAmountInProse;
  const lines: string[] = [];
  for (const line of note.split(/\r\n?|\n/)) {
    const label = LABEL.exec(line)?.[0] ?? "";
    // What looks like a label may be a further line of the cell above.
    const shownLabel = leaveOut(label, isAmount);
    if (label) isAmount = testUnder(label);
    const rest = leaveOut(line.slice(label.length), isAmount);
    if (!wasOnlyAmounts(rest)) lines.push(shownLabel + rest);
  }
  return lines.join("\n");
}

/** A fact's value, which is empty if amounts were all that it held. */
export function factWithoutAmounts({ label, value }: { label: string; value: string }): string {
  const isAmount = testUnder(label);
  const lines = value.split("\n").map((line) => leaveOut(line, isAmount));
  return lines.filter((line) => !wasOnlyAmounts(line)).join("\n");
}
