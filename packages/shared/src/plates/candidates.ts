import { formatRegistration } from '../registration';
import { matchPlateFormats, type PlateMatch } from './formats';
import { listTextSpans, type RecognisedLine, type TextSpan } from './spans';

const MAX_CANDIDATE_COUNT = 4;
const MAX_SCORE_BEHIND_BEST = 8;

/** Short words on badges, dealer strips and adverts that combine with a number to look like a plate. */
const CLUTTER_WORD =
  /^(BMW|KIA|MG|VW|TDI|TSI|GTI|GTD|CDI|HDI|DCI|AMG|TEL|FAX|EST|LTD|MOT|VAT|APR|MPG|BHP|BS|AU|BSAU|CC)$/;

const SCORES = {
  exactWholeLine: 2,
  correction: -2.5,
  partOfLine: -3,
  joinedLines: -1,
  unusualSpacing: -2,
  correctionAcrossSpace: -3,
  postcode: -4,
  clutterWord: -5,
  onlyLettersOrDigits: -1,
  unspacedWordOrNumber: -5,
  halvedHeight: -6,
};

interface Candidate {
  registration: string;
  sourceText: string;
  score: number;
}

function scoreMatch({ registration, formatScore, correctionCount }: PlateMatch, span: TextSpan): number {
  const { words } = span;
  const hasOneCharacterClass = /^(\d+|\D+)$/.test(words.join(''));
  const hasUnusualSpacing =
    words.length > 1 &&
    words.join(' ').lastIndexOf(' ') !== formatRegistration(registration).lastIndexOf(' ');
  const adjustments: [boolean, number][] = [
    [correctionCount === 0 && !span.isPartOfLine && !span.overlapsPostcode, SCORES.exactWholeLine],
    [span.isPartOfLine, SCORES.partOfLine],
    [span.isJoinedFromTwoLines, SCORES.joinedLines],
    [hasUnusualSpacing, SCORES.unusualSpacing],
    [hasUnusualSpacing && correctionCount > 0, SCORES.correctionAcrossSpace],
    [span.overlapsPostcode, SCORES.postcode],
    [words.some((word) => CLUTTER_WORD.test(word)), SCORES.clutterWord],
    [hasOneCharacterClass, SCORES.onlyLettersOrDigits],
    [hasOneCharacterClass && words.length === 1, SCORES.unspacedWordOrNumber],
  ];
  const baseScore = formatScore + correctionCount * SCORES.correction;
  return adjustments.reduce(
    (score, [applies, adjustment]) => (applies ? score + adjustment : score),
    baseScore,
  );
}

function listSpanCandidates(span: TextSpan, maxHeight: number): Candidate[] {
  const sourceText = span.words.join('');
  const matches = matchPlateFormats(sourceText).map((match) => ({
    ...match,
    score: scoreMatch(match, span),
  }));
  // A correction never outranks the same text when that is already a well-formed plate.
  const exactScore = matches.find((match) => match.correctionCount === 0)?.score ?? Infinity;
  const heightScore =
    span.height && span.height > 0 ? Math.log2(maxHeight / span.height) * SCORES.halvedHeight : 0;
  return matches
    .map((match) => ({ ...match, score: Math.min(match.score, exactScore - match.correctionCount) }))
    .filter(({ score }) => score > 0)
    .map(({ registration, score }) => ({ registration, sourceText, score: score + heightScore }));
}

/** Returns the likely plates in a text recogniser's `lines`, normalised and best first. */
export function plateCandidates(lines: RecognisedLine[]): string[] {
  const maxHeight = lines.reduce((tallest, line) => Math.max(tallest, line.height || 0), 0);
  const candidates = listTextSpans(lines)
    .flatMap((span) => listSpanCandidates(span, maxHeight))
    .sort((a, b) => b.score - a.score);
  const [best] = candidates;
  if (!best) return [];

  const likelyCandidates = candidates.filter(({ sourceText, score }) => {
    const isFragmentOfBest = sourceText !== best.sourceText && best.sourceText.includes(sourceText);
    return !isFragmentOfBest && score >= best.score - MAX_SCORE_BEHIND_BEST;
  });
  return [...new Set(likelyCandidates.map(({ registration }) => registration))].slice(0, MAX_CANDIDATE_COUNT);
}
