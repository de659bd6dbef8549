export interface VitalSign {
  unit: string;
  /** A reading outside this range can't be real. */
  min: number;
  max: number;
  /** A reading at or past these prompts a call to a doctor. */
  alarmAtOrBelow?: number;
  alarmAtOrAbove?: number;
}

/** Alarms are NEWS2's score-3 bands, plus high fever and very high pressure. They suit adults only. */
export const VITAL_SIGNS = {
  temperature: { unit: '°C', min: 25, max: 45, alarmAtOrBelow: 35, alarmAtOrAbove: 39.1 },
  pulse: { unit: '/min', min: 20, max: 300, alarmAtOrBelow: 40, alarmAtOrAbove: 131 },
  respiration: { unit: '/min', min: 2, max: 80, alarmAtOrBelow: 8, alarmAtOrAbove: 25 },
  systolic: { unit: 'mmHg', min: 40, max: 300, alarmAtOrBelow: 90, alarmAtOrAbove: 180 },
  diastolic: { unit: 'mmHg', min: 20, max: 200, alarmAtOrAbove: 120 },
  spo2: { unit: '%', min: 40, max: 100, alarmAtOrBelow: 91 },
} as const satisfies Record<string, VitalSign>;

export type VitalName = keyof typeof VITAL_SIGNS;

export function isAlarming(name: VitalName, reading: number): boolean {
  const { alarmAtOrBelow = -Infinity, alarmAtOrAbove = Infinity }: VitalSign = VITAL_SIGNS[name];
  return reading <= alarmAtOrBelow || reading >= alarmAtOrAbove;
}
