import type { PillType } from '@/lib/records/types';

import products from './pillCatalogProducts.json';

export interface PillProduct extends Omit<PillType, 'isCustom'> {
  region: 'US' | 'UK';
  isGeneric: boolean;
  /** The progestin first, then any estrogen, each with its strength. */
  ingredients: string[];
  /** "21 active + 7 iron". It tells apart generics that share a name. */
  packStructure: string;
  /** The RxNorm concept id of a US pack. */
  rxcui: string | null;
}

/** Saved packs refer to a product's `id`, so an id never changes. */
export const PILL_CATALOG = products as PillProduct[];
