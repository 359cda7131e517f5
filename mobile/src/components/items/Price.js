import { useMoney } from '../../hooks/useMoney';
import { stylesHook } from '../../theme';
import { Text } from '../ui/Text';

export function Price({ of, type = 'price', tone = 'primary' }) {
  const styles = useStyles();
  const money = useMoney();
  if (!money) return null;
  return (
    <Text type={type} tone={tone} style={styles.price}>
      {money.short(of.price)}
      <Text type="small" quiet>
        /{of.priceUnit}
      </Text>
    </Text>
  );
}

const useStyles = stylesHook(() => ({
  price: { flexShrink: 0 },
}));
