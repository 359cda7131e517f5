import { useMoney } from '../../hooks/useMoney';
import { Text } from '../ui/Text';

export function Price({ of, type = 'price', tone = 'primary' }) {
  return (
    <Text type={type} tone={tone} style={{ flexShrink: 0 }}>
      {useMoney().short(of.price)}
      <Text type="small" quiet>
        /{of.priceUnit}
      </Text>
    </Text>
  );
}
