import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { SERVER_URL } from '../../../api/server-address';
import { Heart } from '../../../components/items/Heart';
import { IconButton } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useTopRoom } from '../../../components/ui/banner-height';
import { useSideRoom } from '../../../components/ui/content-width';
import { shareLink } from '../../../services/share';
import { toastShown } from '../../../store/toast';
import { TOUCH } from '../../../theme';
import { useStyles } from '../ItemDetailScreen.styles';

/** Floats over the photo, and is `solid` once other content has scrolled under it. */
export function TopBar({ item, solid }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const room = {
    paddingTop: useTopRoom() + 8,
    paddingHorizontal: useSideRoom() + 12,
  };

  async function share() {
    const url = `${SERVER_URL}/items/${item.id}`;
    const copied = await shareLink({ title: item.title, url }).catch(
      () => void dispatch(toastShown(url)),
    );
    if (copied) dispatch(toastShown('Link copied'));
  }

  return (
    <Row
      spread
      testID="top-bar"
      style={[styles.bar, solid && styles.solid, room]}
    >
      <IconButton
        name="Back"
        icon="arrow-back"
        kind="scrim"
        onPress={navigation.goBack}
      />
      {solid && (
        <Text type="strong" grow numberOfLines={1} aria-hidden>
          {item.title}
        </Text>
      )}
      <Row>
        {!item.mine && <Heart item={item} size={TOUCH} />}
        <IconButton
          name="Share"
          icon="share-outline"
          kind="scrim"
          onPress={share}
        />
      </Row>
    </Row>
  );
}
