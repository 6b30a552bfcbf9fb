import { number, object, string, type NumberSchema } from 'yup';

import type { PillProduct } from '@/constants/pillCatalog';
import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import { removeUnstorableCharacters } from '@/lib/records/removeUnstorableCharacters';
import type { BreakType, PillKind, PillType, RuleSet } from '@/lib/records/types';

export const MAX_PILL_NAME_LENGTH = 60;

/** The regimen form, with the numbers as typed. */
export interface RegimenInput {
  name: string;
  kind: PillKind | null;
  activeDays: string;
  placeboDays: string;
  breakType: Exclude<BreakType, 'none'>;
}

export type RegimenErrors = Partial<Record<keyof RegimenInput, string>>;

function createDayCountSchema(minimum: number, maximum: number): NumberSchema<number> {
  const message = `Enter a number from ${minimum} to ${maximum}.`;
  return number()
    .transform((_value: number, text: string) => (/^\d+$/.test(text) ? Number(text) : NaN))
    .typeError(message)
    .required(message)
    .min(minimum, message)
    .max(maximum, message);
}

const regimenSchema = object({
  kind: string().required('Choose the type. It decides when a pill counts as missed.'),
  activeDays: createDayCountSchema(1, 365),
  placeboDays: createDayCountSchema(0, 7),
});

export function getRegimenErrors(input: RegimenInput): RegimenErrors {
  return getFieldErrors(regimenSchema, input)?.fields ?? {};
}

/** `product` is null for a custom pill, whose type the user must choose. */
export function createRegimenInput(product: PillProduct | null): RegimenInput {
  if (product === null) {
    return { name: '', kind: null, activeDays: '21', placeboDays: '7', breakType: 'placebo' };
  }
  return {
    name: product.name,
    kind: product.kind,
    activeDays: String(product.activeDays),
    placeboDays: String(product.placeboDays),
    breakType: product.breakType === 'none' ? 'placebo' : product.breakType,
  };
}

/** Among progestin-only pills only drospirenone has a break, and its rules are the strictest. */
function getRuleSet(product: PillProduct | null, kind: PillKind, placeboDays: number): RuleSet {
  if (kind === 'progestin_only' && placeboDays > 0) return 'drospirenone_only';
  return product?.ruleSet ?? (kind === 'combination' ? 'combined' : 'progestin_only');
}

/** Returns null while `input` has errors. */
export function createPillType(product: PillProduct | null, input: RegimenInput): PillType | null {
  const { kind } = input;
  if (kind === null || !regimenSchema.isValidSync(input)) return null;
  const placeboDays = Number(input.placeboDays);
  return {
    id: product?.id ?? 'custom',
    name: removeUnstorableCharacters(input.name).trim() || 'My pill',
    kind,
    activeDays: Number(input.activeDays),
    placeboDays,
    isCustom: product === null,
    breakType: placeboDays === 0 ? 'none' : input.breakType,
    ruleSet: getRuleSet(product, kind, placeboDays),
  };
}
