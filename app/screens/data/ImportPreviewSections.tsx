import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { formatCount } from '@/lib/format/text';
import { hasChanges, type ImportPreview } from '@/lib/import/createImportPreview';

import { CategoryTiles } from './CategoryTiles';
import { CountedGroupRow } from './CountedGroupRow';
import { ImportSummary } from './ImportSummary';
import { ASSUMPTION_TEXTS, SKIP_TEXTS } from './importText';

export function ImportPreviewSections({ preview }: { preview: ImportPreview }): ReactElement {
  const { categories, keptDayCount, packCount, doseCount, assumptions, skipped } = preview;
  return (
    <>
      <ImportSummary preview={preview} />

      {categories.length > 0 && (
        <SectionCard color={colors.primary} icon="book-plus-outline" title="For your journal">
          <CategoryTiles categories={categories} />
        </SectionCard>
      )}

      {packCount > 0 && (
        <SectionCard color={tabColors.pill} icon="pill" title="Pill history">
          <ListRow
            title={formatCount(packCount, 'pack')}
            value={`${formatCount(doseCount, 'pill')} taken`}
          />
          <AppText color={colors.secondaryText}>
            These are added as finished packs, up to the last pill you marked. They don’t start
            reminders: your current pack is the one you set up in the Pill tab.
          </AppText>
        </SectionCard>
      )}

      {keptDayCount > 0 && (
        <Banner
          icon="shield-check-outline"
          color={categoryColors.body}
          title="What you logged stays"
          message={`On ${formatCount(keptDayCount, 'day')}, the file differs from what you logged or removed here. Your journal’s version is kept.`}
        />
      )}

      {assumptions.length > 0 && hasChanges(preview) && (
        <SectionCard color={tabColors.calendar} icon="information-outline" title="Good to know">
          <RowGroup>
            {assumptions.map((group) => (
              <CountedGroupRow
                key={group.reason}
                group={group}
                text={ASSUMPTION_TEXTS[group.reason]}
              />
            ))}
          </RowGroup>
        </SectionCard>
      )}

      {skipped.length > 0 && (
        <SectionCard
          color={colors.warning}
          icon="minus-circle-outline"
          title="Can’t be imported"
          accessory="Stays in your file"
        >
          <RowGroup>
            {skipped.map((group) => (
              <CountedGroupRow key={group.reason} group={group} text={SKIP_TEXTS[group.reason]} />
            ))}
          </RowGroup>
        </SectionCard>
      )}

      {preview.source === 'daypearl_json' && (
        <Footnote>
          Settings and past missed-pill advice aren’t imported. Your time zone, travel mode and
          conditions stay as they are.
        </Footnote>
      )}
    </>
  );
}
