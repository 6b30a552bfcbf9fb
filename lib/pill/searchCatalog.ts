import { PILL_CATALOG, type PillProduct } from '@/constants/pillCatalog';
import { normalizeSearchText } from '@/lib/format/normalizeSearchText';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import type { PillKind } from '@/lib/records/types';

import { formatRegimen, getTabletCount } from './regimen';

const KIND_KEYWORDS: Record<PillKind, string> = {
  combination: 'combination combined',
  progestin_only: 'progestin-only progestogen-only minipill',
};

/** UK packs print these names. */
const INGREDIENT_SYNONYMS: Record<string, string> = {
  norethindrone: 'norethisterone',
  ethinyl: 'ethinylestradiol',
};

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replaceAll('-', '')
    .replace(/\s*\/\s*/g, '/')
    .split(/[\s()+,;]+/)
    .filter((word) => word !== '');
}

/** "1/20" for 1 mg of progestin with 20 mcg of estrogen. A multiphasic pill has no one strength. */
function getStrength({ ingredients }: PillProduct): string {
  const match = / ([\d.]+) mg;.* (\d+) mcg$/.exec(ingredients.join(';'));
  return match ? `${match[1]}/${match[2]}` : '';
}

const getSearchWords = memoizeByObject((product: PillProduct) => {
  const nameWords = splitWords(product.name);
  const ingredientWords = splitWords(product.ingredients.join(' '));
  const labelWords = [...nameWords, formatRegimen(product), getStrength(product)];
  const allWords = [
    ...labelWords,
    nameWords.join(''),
    ...ingredientWords,
    ...ingredientWords.flatMap((word) => INGREDIENT_SYNONYMS[word] ?? []),
    ...splitWords(KIND_KEYWORDS[product.kind]),
    `${getTabletCount(product)}day`,
    product.isGeneric ? 'generic' : '',
  ];
  return { labelWords, allWords };
});

/** A number matches only from its start, so that "1/20" does not find 0.1/20. */
function matchesWord(word: string, term: string): boolean {
  return /^\d/.test(term) ? word.startsWith(term) : word.includes(term);
}

/** Lower ranks come first. */
function getRank(product: PillProduct, terms: string[], region: string): number {
  const { labelWords } = getSearchWords(product);
  const matchesLabel = terms.every((term) => labelWords.some((word) => word.startsWith(term)));
  return (product.region === region ? 0 : 4) + (matchesLabel ? 0 : 2) + (product.isGeneric ? 1 : 0);
}

/** `regionCode` is the device's ISO 3166 code. An empty query returns the whole catalog. */
export function searchCatalog(query: string, regionCode: string): PillProduct[] {
  const terms = splitWords(query);
  const region = regionCode === 'GB' ? 'UK' : regionCode;
  return PILL_CATALOG.filter((product) =>
    terms.every((term) => getSearchWords(product).allWords.some((word) => matchesWord(word, term))),
  )
    .map((product, index) => ({ product, index, rank: getRank(product, terms, region) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ product }) => product);
}
