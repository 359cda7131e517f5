import { PriceUnit } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import {
  CATEGORY_ICONS,
  CategoryTiles,
} from '../../../components/listing/CategoryTiles';
import { Chip } from '../../../components/ui/Chip';
import { Sheet } from '../../../components/ui/Sheet';
import { capitalized } from '../../../utils/format';

const UNITS = Object.values(PriceUnit);

/** Each tap takes the next unit. */
export function UnitChip({ listing: { draft, change }, number }) {
  const next = UNITS[(UNITS.indexOf(draft.priceUnit) + 1) % UNITS.length];
  return (
    <Chip
      label={`/${draft.priceUnit}`}
      aria-label={`Unit of item ${number}: per ${draft.priceUnit}`}
      onPress={() => change({ priceUnit: next })}
    />
  );
}

export function CategoryChip({ listing, number }) {
  const [choosing, setChoosing] = useState(false);
  const { category } = listing.fields;
  const label = category ? capitalized(category) : 'Category';
  function change(changes) {
    listing.change(changes);
    setChoosing(false);
  }
  return (
    <>
      <Chip
        icon={CATEGORY_ICONS[category] ?? 'chevron-down'}
        label={label}
        aria-label={`Category of item ${number}: ${category ? label : 'none yet'}`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={listing.draft.title.trim() || `Item ${number}`}
          onClose={() => setChoosing(false)}
        >
          <CategoryTiles listing={{ ...listing, change }} />
        </Sheet>
      )}
    </>
  );
}
