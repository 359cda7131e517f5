import { countOf } from '@nearlend/rules/counting';
import { useMoney } from '../../../hooks/useMoney';
import { useColors } from '../../../theme';

const shortCount = (count) =>
  count < 1000 ? `${count}` : `${Math.floor(count / 1000)}k+`;

/** The server's pins, as the map draws them. */
export function usePins(pins, chosen) {
  const money = useMoney();
  const colors = useColors();
  return pins?.map((pin) => {
    const { count, price, priceUnit } = pin;
    const items = countOf(count, 'item');
    if (!price)
      return {
        ...pin,
        text: shortCount(count),
        name: `${items}. Zoom in`,
        fill: colors.fill,
        ink: colors.onFill,
        edge: colors.onFill,
      };
    const isChosen = chosen?.lat === pin.lat && chosen.lng === pin.lng;
    const offer = `${money.short(price)} per ${priceUnit}`;
    return {
      ...pin,
      text: `${money.short(price)}${count > 1 ? ` +${count - 1}` : ''}`,
      name: count > 1 ? `${items}, from ${offer}` : offer,
      fill: isChosen ? colors.inverseSurface : colors.surface,
      ink: isChosen ? colors.inverseOnSurface : colors.onSurface,
      edge: colors.onSurfaceVariant,
    };
  });
}
