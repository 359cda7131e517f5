import { useMoney } from '../../hooks/useMoney';
import { Text } from '../ui/Text';

export function Price({ of, type = 'price', tone = 'primary' }) {
  const money = useMoney();
  if (!money) return null;
  return (
    <Text type={type} tone={tone} style={{ flexShrink: 0 }}>
      {money.short(of.price)}
      <Text type="small" quiet>
        /{of.priceUnit}
      </Text>
    </Text>
  );
}
