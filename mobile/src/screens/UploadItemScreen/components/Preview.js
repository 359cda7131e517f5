import { publicPoint } from '@nearlend/rules/geography';
import { useSelector } from 'react-redux';
import { ItemCard } from '../../../components/items/ItemCard';
import { ItemPresentation } from '../../../components/items/ItemPresentation';
import { PriceWithFees } from '../../../components/items/PriceWithFees';
import { OverlayScreen } from '../../../components/layout/OverlayScreen';
import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { PhotoState } from '../../../store/photos';
import { selectUser } from '../../../store/session';
import { useStyles } from '../UploadItemScreen.styles';

/** The draft, drawn by the same components as the feed and Item detail. */
export function Preview({
  listing: { draft, fields, pin, item },
  photos,
  onClose,
}) {
  const styles = useStyles();
  const owner = useSelector(selectUser);
  const slides = photos
    .filter(({ state }) => state !== PhotoState.UNUSABLE)
    .map(({ url, previewUri }) => ({ url, uri: previewUri }));
  const shown = {
    price: 0,
    ratingAvg: item?.ratingAvg ?? null,
    ratingCount: item?.ratingCount ?? 0,
    ...fields,
    ...(pin && publicPoint(pin)),
    title: draft.title.trim() || 'No title yet',
    photos: slides,
    cardUrl: slides[0]?.url,
    cardUri: slides[0]?.uri,
    owner,
  };
  const footer = (
    <ButtonRow shares={[1.4, 1]} align="center">
      <PriceWithFees of={shown} />
      <Button label="Keep editing" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <OverlayScreen title="Preview" onClose={onClose} footer={footer}>
      <Scroll padding={0} gap={8}>
        <Stack style={styles.previewCard}>
          <Text type="label" quiet>
            In the feed
          </Text>
          <ItemCard card={shown} />
          <Text type="label" quiet style={styles.previewOpened}>
            When opened
          </Text>
        </Stack>
        <ItemPresentation item={shown} />
      </Scroll>
    </OverlayScreen>
  );
}
