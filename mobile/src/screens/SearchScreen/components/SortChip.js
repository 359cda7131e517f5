import { SearchOrder } from '@nearlend/rules/search';
import { Chip } from '../../../components/ui/Chip';

export function SortChip({ sort, onChange }) {
  const isNearest = sort === SearchOrder.NEAREST;
  return (
    <Chip
      role="checkbox"
      icon="swap-vertical"
      label="Nearest"
      selected={isNearest}
      onPress={() =>
        onChange({ sort: isNearest ? undefined : SearchOrder.NEAREST })
      }
    />
  );
}
