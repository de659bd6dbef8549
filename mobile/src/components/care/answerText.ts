import { VITAL_SIGNS, type Answer, type AnswerProblem, type ChecklistField } from '@home-nursing/domain';

import { care } from '@/src/i18n/wording/care';

export function unitOf({ type, unit }: ChecklistField): string | undefined {
  if (type === 'step' || type === 'choice' || type === 'text') return undefined;
  if (type === 'number') return unit;
  return VITAL_SIGNS[type === 'bloodPressure' ? 'systolic' : type].unit;
}

export function formatAnswer(field: ChecklistField, answer: Exclude<Answer, boolean>): string {
  const value = typeof answer === 'object' ? `${answer.systolic}/${answer.diastolic}` : answer;
  return `${value} ${unitOf(field) ?? ''}`.trim();
}

export function describeProblem(problem: AnswerProblem): string {
  if (problem.reason !== 'impossible') return care.problem[problem.reason];
  const { min, max, unit } = VITAL_SIGNS[problem.vital];
  return care.impossible(min, max, unit);
}
