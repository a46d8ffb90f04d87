import { normaliseRegistration } from '../registration';

const MAX_PLATE_LENGTH = 7;
const MAX_JOINED_HEIGHT_RATIO = 1.5;

const COUNTRY_BAND = /^(UK|GB|EU|NI|ENG|SCO|CYM|CYMRU|WALES|ENGLAND|SCOTLAND)$/;
const ATTACHED_COUNTRY_BAND = /^(UK|GB)(?=.{5,7}$)/;
const OUTWARD_POSTCODE = /^[A-Z]{1,2}\d[A-Z\d]?$/;
const INWARD_POSTCODE = /^\d[ABD-HJLNP-UW-Z]{2}$/;

/** One line of a text recogniser's output. `height` is in any unit that all the lines share. */
export interface RecognisedLine {
  text: string;
  height?: number;
}

/** Consecutive words that could be a plate. */
export interface TextSpan {
  words: string[];
  height?: number;
  /** True when its line holds other words too, country bands aside. */
  isPartOfLine: boolean;
  isJoinedFromTwoLines: boolean;
  overlapsPostcode: boolean;
}

interface WordLine {
  words: string[];
  height?: number;
}

function removeCountryBands(words: string[]): string[] {
  return words.filter((word) => !COUNTRY_BAND.test(word));
}

function isPostcodeAt(words: string[], index: number): boolean {
  return OUTWARD_POSTCODE.test(words[index] ?? '') && INWARD_POSTCODE.test(words[index + 1] ?? '');
}

/** Removes a country band that was read as part of the first word, when the text is too long with it. */
function detachCountryBand(words: string[]): string[] {
  const text = words.join('');
  if (text.length <= MAX_PLATE_LENGTH || !ATTACHED_COUNTRY_BAND.test(text)) return words;
  return words.map((word, index) => (index === 0 ? word.slice(2) : word)).filter(Boolean);
}

function listLineSpans({ words, height }: WordLine): TextSpan[] {
  const wordCount = removeCountryBands(words).length;
  return words.flatMap((_word, startIndex) =>
    words.slice(startIndex, startIndex + MAX_PLATE_LENGTH).map((_lastWord, offset) => {
      const spanWords = words.slice(startIndex, startIndex + offset + 1);
      return {
        words: detachCountryBand(spanWords),
        height,
        isPartOfLine: removeCountryBands(spanWords).length < wordCount,
        isJoinedFromTwoLines: false,
        overlapsPostcode: [startIndex - 1, startIndex, startIndex + offset].some((index) =>
          isPostcodeAt(words, index),
        ),
      };
    }),
  );
}

function joinLines(upperLine: WordLine, lowerLine: WordLine | undefined): TextSpan[] {
  if (!lowerLine) return [];
  const heightRatio = upperLine.height && lowerLine.height ? upperLine.height / lowerLine.height : 1;
  if (Math.max(heightRatio, 1 / heightRatio) > MAX_JOINED_HEIGHT_RATIO) return [];
  const words = detachCountryBand(removeCountryBands([...upperLine.words, ...lowerLine.words]));
  return [
    {
      words,
      height: upperLine.height,
      isPartOfLine: false,
      isJoinedFromTwoLines: true,
      overlapsPostcode: isPostcodeAt(words, 0),
    },
  ];
}

/** Lists each run of words within a line, and each pair of adjacent lines, that is short enough to be a plate. */
export function listTextSpans(lines: RecognisedLine[]): TextSpan[] {
  const wordLines = lines
    .flatMap(({ text, height }) =>
      text.split('\n').map((row) => ({
        words: row
          .split(/[\s:,/]+/)
          .map(normaliseRegistration)
          .filter(Boolean),
        height,
      })),
    )
    .filter((line) => removeCountryBands(line.words).length > 0);
  return wordLines
    .flatMap((line, index) => [...listLineSpans(line), ...joinLines(line, wordLines[index + 1])])
    .filter((span) => span.words.join('').length <= MAX_PLATE_LENGTH);
}
