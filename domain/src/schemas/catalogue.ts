import { z } from 'zod';

import { LIMITS } from '../limits';
import { FIELD_TYPES, ORDER_KINDS } from '../vocabulary';
import { idSchema, optionalText, requiredText } from './common';

export const centsSchema = z.int().min(0).max(LIMITS.amountCents);

export const checklistFieldSchema = z
  .object({
    key: idSchema.refine((key) => !(key in Object.prototype), 'is a reserved word'),
    label: requiredText(200),
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    options: z.array(requiredText(100)).max(30).optional(),
    /** For a `number` field. Vital signs have their own. */
    unit: optionalText(20).optional(),
  })
  .refine((field) => field.type !== 'choice' || Boolean(field.options?.length), {
    path: ['options'],
    message: 'are required for a choice',
  });
export type ChecklistField = z.infer<typeof checklistFieldSchema>;

export const answersSchema = z.record(
  z.string(),
  z.union([z.boolean(), z.number(), z.string(), z.object({ systolic: z.number(), diastolic: z.number() })]),
);
export type Answers = z.infer<typeof answersSchema>;
export type Answer = Answers[string];

export const serviceItemSchema = z.object({
  id: idSchema,
  name: requiredText(100),
  description: optionalText(LIMITS.noteLength).default(''),
  kind: z.enum(ORDER_KINDS),
  templateId: idSchema.nullable().default(null),
  basePriceCents: centsSchema,
  durationMin: z
    .int()
    .min(1)
    .max(24 * 60),
});
export type ServiceItem = z.infer<typeof serviceItemSchema>;

const templateSchema = z.object({ id: idSchema, fields: z.array(checklistFieldSchema).max(100) });

export const catalogueSchema = z
  .object({ items: z.array(serviceItemSchema).max(500), templates: z.array(templateSchema).max(500) })
  .superRefine(({ items, templates }, context) => {
    const refuse = (path: PropertyKey[], message: string): void => context.addIssue({ code: 'custom', path, message });
    const refuseRepeats = (path: PropertyKey[], names: string[]): void => {
      const repeated = names.find((name, index) => names.indexOf(name) !== index);
      if (repeated) refuse(path, `hold "${repeated}" twice`);
    };
    const templateIds = templates.map(({ id }) => id);

    refuseRepeats(
      ['items'],
      items.map(({ id }) => id),
    );
    refuseRepeats(['templates'], templateIds);
    templates.forEach(({ fields }, index) =>
      refuseRepeats(
        ['templates', index, 'fields'],
        fields.map(({ key }) => key),
      ),
    );
    items.forEach(({ kind, templateId }, index) => {
      if (kind === 'visit' && !templateIds.includes(templateId ?? '')) {
        refuse(['items', index, 'templateId'], 'must name one of the templates');
      }
    });
  });
export type Catalogue = z.infer<typeof catalogueSchema>;
