import { LIMITS } from './limits';
import type { Answer, Answers, ChecklistField } from './schemas/catalogue';
import { readNumber } from './typing';
import { isAlarming, VITAL_SIGNS, type VitalName } from './vitals';

export type AnswerProblem =
  | { reason: 'impossible'; vital: VitalName }
  | {
      reason:
        | 'not_a_number'
        | 'ambiguous'
        | 'needs_both_pressures'
        | 'systolic_not_above_diastolic'
        | 'not_an_option'
        | 'too_long'
        | 'wrong_type'
        | 'unknown_field';
    };

export type AnswerReading =
  | { status: 'empty' }
  | { status: 'refused'; problem: AnswerProblem }
  | { status: 'answered'; value: Answer; alarming: boolean };

export interface ChecklistReading {
  /** The answers that can be saved, in clean form and in the template's order. */
  answers: Answers;
  problems: { key: string; problem: AnswerProblem }[];
  alarmingKeys: string[];
  /** Required fields that have no answer which can be saved. */
  missingKeys: string[];
}

const EMPTY: AnswerReading = { status: 'empty' };
const refused = (problem: AnswerProblem): AnswerReading => ({ status: 'refused', problem });
const answered = (value: Answer, alarming = false): AnswerReading => ({ status: 'answered', value, alarming });
const isBlank = (typed: unknown): boolean => typed == null || (typeof typed === 'string' && typed.trim() === '');

function readMeasurement(typed: unknown, vital?: VitalName): AnswerReading {
  const reading = typeof typed === 'string' ? readNumber(typed) : typed;
  if (reading === 'ambiguous') return refused({ reason: 'ambiguous' });
  if (typeof reading !== 'number' || !Number.isFinite(reading)) return refused({ reason: 'not_a_number' });
  if (!vital) return answered(reading);
  const { min, max } = VITAL_SIGNS[vital];
  if (reading < min || reading > max) return refused({ reason: 'impossible', vital });
  return answered(reading, isAlarming(vital, reading));
}

function readBloodPressure(typed: unknown): AnswerReading {
  if (typeof typed !== 'object' || Array.isArray(typed)) return refused({ reason: 'needs_both_pressures' });
  const pair = typed as { systolic?: unknown; diastolic?: unknown };
  if (isBlank(pair.systolic) && isBlank(pair.diastolic)) return EMPTY;
  if (isBlank(pair.systolic) || isBlank(pair.diastolic)) return refused({ reason: 'needs_both_pressures' });
  const upper = readMeasurement(pair.systolic, 'systolic');
  if (upper.status !== 'answered') return upper;
  const lower = readMeasurement(pair.diastolic, 'diastolic');
  if (lower.status !== 'answered') return lower;
  const [systolic, diastolic] = [Number(upper.value), Number(lower.value)];
  if (systolic <= diastolic) return refused({ reason: 'systolic_not_above_diastolic' });
  return answered({ systolic, diastolic }, upper.alarming || lower.alarming);
}

/** Reads one answer, whether it is already clean or still as she typed it. */
export function readAnswer(field: ChecklistField, typed: unknown): AnswerReading {
  if (isBlank(typed)) return EMPTY;
  switch (field.type) {
    case 'step':
      if (typeof typed !== 'boolean') return refused({ reason: 'wrong_type' });
      return typed ? answered(true) : EMPTY;
    case 'choice':
      return typeof typed === 'string' && field.options?.includes(typed)
        ? answered(typed)
        : refused({ reason: 'not_an_option' });
    case 'text':
      if (typeof typed !== 'string') return refused({ reason: 'wrong_type' });
      return typed.length > LIMITS.noteLength ? refused({ reason: 'too_long' }) : answered(typed.trim());
    case 'bloodPressure':
      return readBloodPressure(typed);
    case 'number':
      return readMeasurement(typed);
    default:
      return readMeasurement(typed, field.type);
  }
}

export function readChecklist(fields: readonly ChecklistField[], typed: Record<string, unknown>): ChecklistReading {
  const result: ChecklistReading = { answers: {}, problems: [], alarmingKeys: [], missingKeys: [] };
  const unread = new Map(Object.entries(typed));
  for (const field of fields) {
    const reading = readAnswer(field, unread.get(field.key));
    unread.delete(field.key);
    if (reading.status === 'refused') result.problems.push({ key: field.key, problem: reading.problem });
    if (reading.status === 'answered') {
      result.answers[field.key] = reading.value;
      if (reading.alarming) result.alarmingKeys.push(field.key);
    } else if (field.required) {
      result.missingKeys.push(field.key);
    }
  }
  for (const key of unread.keys()) result.problems.push({ key, problem: { reason: 'unknown_field' } });
  return result;
}

export function sameAnswers(fields: readonly ChecklistField[], one: Answers, other: Answers): boolean {
  // Reading puts the keys in one order, which a database's JSON column doesn't keep.
  return JSON.stringify(readChecklist(fields, one).answers) === JSON.stringify(readChecklist(fields, other).answers);
}

const PROBLEM_TEXT = {
  not_a_number: 'must be a number',
  ambiguous: 'is ambiguous: write it without a comma, as 1200 or 1.2',
  needs_both_pressures: 'needs both systolic and diastolic',
  systolic_not_above_diastolic: 'needs systolic above diastolic',
  not_an_option: "must be one of the field's options",
  too_long: `must be at most ${LIMITS.noteLength} characters`,
  wrong_type: "doesn't fit the field's type",
  unknown_field: "isn't on this order's checklist",
} as const;

/** The API's wording. The app has its own, in both languages. */
export function describeAnswerProblem(problem: AnswerProblem): string {
  if (problem.reason !== 'impossible') return PROBLEM_TEXT[problem.reason];
  const { min, max, unit } = VITAL_SIGNS[problem.vital];
  return `can't be real: ${problem.vital} must be ${min}–${max} ${unit}`;
}
