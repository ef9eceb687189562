/** A parsed value, or a message for the user that names the cause. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export const MAX_TEXT_LENGTH = {
  courseName: 60,
  teeName: 30,
  playerName: 30,
  strokeNote: 500,
  roundNote: 1000,
} as const;

const MAX_HANDICAP_INDEX = 54;
const MAX_PLUS_HANDICAP_INDEX = 10;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const LEADING_SIGN_PATTERN = /^\s*[+\-−–]\s*/;

interface NumberRule {
  /** The field's name at the start of a sentence. */
  label: string;
  emptyMessage: string;
  min: number;
  max: number;
  decimalPlaces: 0 | 1;
}

/** Parses an unsigned number. Accepts a decimal comma, surrounding spaces and trailing zeros. */
export function parseNumber(text: string, rule: NumberRule): ParseResult<number> {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*[.,]\s*/, '.');
  if (normalizedText === '') {
    return { error: rule.emptyMessage };
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    const characters = rule.decimalPlaces === 0 ? 'digits' : 'digits and one decimal point';
    return { error: `${rule.label} takes only ${characters}` };
  }
  const value = Number(normalizedText);
  if (Number(value.toFixed(rule.decimalPlaces)) !== value) {
    const limit = rule.decimalPlaces === 0 ? 'must be a whole number' : 'takes one decimal at most';
    return { error: `${rule.label} ${limit}` };
  }
  if (value < rule.min || value > rule.max) {
    return { error: `${rule.label} must be between ${rule.min} and ${rule.max}` };
  }
  return { value };
}

interface NameRule {
  label: string;
  maxLength: number;
  /** Omit it for a name that may be empty. */
  emptyMessage?: string;
}

/** Trims a name. Its length is in code points, as in the database's CHECK constraints. */
export function parseName(text: string, rule: NameRule): ParseResult<string> {
  const value = text.trim();
  if (value === '' && rule.emptyMessage) {
    return { error: rule.emptyMessage };
  }
  if ([...value].length > rule.maxLength) {
    return { error: `${rule.label} can have up to ${rule.maxLength} characters` };
  }
  return { value };
}

export function parsePlayerName(text: string): ParseResult<string> {
  return parseName(text, { label: 'Name', maxLength: MAX_TEXT_LENGTH.playerName });
}

/** A handicap index field: its unsigned text and its "Plus handicap" switch. */
export interface HandicapDraft {
  text: string;
  isPlus: boolean;
}

export function createHandicapDraft(handicapIndex: number | null): HandicapDraft {
  return handicapIndex === null
    ? { text: '', isPlus: false }
    : { text: Math.abs(handicapIndex).toFixed(1), isPlus: handicapIndex < 0 };
}

/** Applies typed `text`. A leading sign moves from the text to `isPlus`. */
export function setHandicapText(draft: HandicapDraft, text: string): HandicapDraft {
  return {
    text: text.replace(LEADING_SIGN_PATTERN, ''),
    isPlus: draft.isPlus || LEADING_SIGN_PATTERN.test(text),
  };
}

/** Returns the index as it is stored: negative for a plus handicap. */
export function parseHandicapIndex({ text, isPlus }: HandicapDraft): ParseResult<number> {
  const result = parseNumber(text, {
    label: isPlus ? 'A plus handicap' : 'Handicap index',
    emptyMessage: 'Enter a handicap index',
    min: 0,
    max: isPlus ? MAX_PLUS_HANDICAP_INDEX : MAX_HANDICAP_INDEX,
    decimalPlaces: 1,
  });
  return isPlus && result.value ? { value: -result.value } : result;
}
