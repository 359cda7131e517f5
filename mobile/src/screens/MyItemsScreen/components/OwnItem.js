import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { Price } from '../../../components/items/Price';
import { IconButton } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { RowPicture } from '../../../components/ui/Photo';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { useNow } from '../../../hooks/useNow';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { useColors } from '../../../theme';
import { useStyles } from '../MyItemsScreen.styles';
import { statesOf } from '../item-states';

const isPaused = ({ status }) => status === ItemStatus.PAUSED;

const Outline = ({ item, note }) => (
  <Row gap={12}>
    <RowPicture path={item.cardUrl} placeholder={item.placeholder} size={56} />
    <Stack gap={0} grow>
      <Text type="strong" numberOfLines={2}>
        {item.title}
      </Text>
      <Row wrap gap={0}>
        <Price of={item} type="small" tone="onSurfaceVariant" />
        {Boolean(note) && (
          <Text type="small" quiet>
            {` · ${note}`}
          </Text>
        )}
      </Row>
    </Stack>
  </Row>
);

function State({ text, tone, of, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = colors[`${tone}Container`] ?? colors.surfaceVariant;
  return (
    <Touch
      aria-label={`${text}: ${of.title}`}
      onPress={onPress}
      style={[styles.state, { backgroundColor }]}
    >
      <Row>
        <Text type="label" tone={tone} grow>
          {text}
        </Text>
        <Icon name="chevron-forward" size={16} tone={tone} />
      </Row>
    </Touch>
  );
}

export function OwnItem({ item, onMenu }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = useOpenItem();
  const states = statesOf(item, useNow());
  const isIdle = states.length === 0 && !isPaused(item);
  const openMenu = () => onMenu(item);
  return (
    <Card gap={8} style={[styles.row, styles.withMenu]}>
      <Row gap={0}>
        <Touch role="link" onPress={() => open(item)} style={styles.fills}>
          <Outline item={item} note={isIdle && 'Available'} />
        </Touch>
        <IconButton
          name={`Actions for ${item.title}`}
          icon="ellipsis-vertical"
          onPress={openMenu}
        />
      </Row>
      {states.map(({ booking, ...state }) => (
        <State
          key={booking.id}
          {...state}
          of={item}
          onPress={() =>
            navigation.navigate('BookingDetail', { id: booking.id })
          }
        />
      ))}
      {isPaused(item) && (
        <State
          text="Paused"
          tone="onSurfaceVariant"
          of={item}
          onPress={openMenu}
        />
      )}
    </Card>
  );
}

export function SelectableItem({ item, chosen, onToggle }) {
  const styles = useStyles();
  return (
    <Card
      role="checkbox"
      aria-label={item.title}
      aria-checked={chosen}
      onPress={() => onToggle(item.id)}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Row>
        <Stack grow>
          <Outline item={item} note={isPaused(item) && 'Paused'} />
        </Stack>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={chosen ? 'primary' : 'onSurfaceVariant'}
        />
      </Row>
    </Card>
  );
}
