import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { PillProduct } from '@/constants/pillCatalog';
import { capitalizeFirstLetter } from '@/lib/format/text';
import { KIND_LABELS } from '@/lib/pill/regimen';

interface ProductRowProps {
  product: PillProduct;
  onPress: () => void;
}

export function ProductRow({ product, onPress }: ProductRowProps): ReactElement {
  const { name, kind, packStructure, region, isGeneric, ingredients } = product;
  const summary = `${KIND_LABELS[kind]} · ${packStructure} · ${region}`;
  // A generic's name already lists its ingredients.
  const subtitle = isGeneric
    ? summary
    : `${summary}\n${capitalizeFirstLetter(ingredients.join(' + '))}`;
  return <ListRow title={name} subtitle={subtitle} onPress={onPress} />;
}
