import {
  handoverDaysInWords,
  limitsHandover,
} from '@nearlend/rules/handover-days';
import { useState } from 'react';
import { useDistance } from '../../hooks/useDistance';
import { GUTTER, RADIUS, stylesHook } from '../../theme';
import { capitalized } from '../../utils/format';
import { PlaceRow } from '../location/PlaceRow';
import { Carousel } from '../photos/Carousel';
import { PhotoViewer } from '../photos/PhotoViewer';
import { MemberRow } from '../profile/MemberRow';
import { InfoRow } from '../ui/InfoRow';
import { Rating } from '../ui/Rating';
import { Sheet } from '../ui/Sheet';
import { Card, Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { ClaimTerms } from './ClaimTerms';

function Facts({ item, onOwner }) {
  const [explaining, setExplaining] = useState(false);
  const place = item.exactPin
    ? {
        title: 'Exact spot',
        detail: item.mine
          ? 'Others see only the area until you approve'
          : undefined,
      }
    : {
        title: 'Approximate area',
        detail: 'The exact spot is shared after approval',
      };
  return (
    <>
      <Card>
        <MemberRow user={item.owner} onPress={onOwner} />
      </Card>
      {Boolean(item.description) && (
        <Card>
          <Text selectable>{item.description}</Text>
        </Card>
      )}
      <Card gap={16}>
        {Boolean(item.condition) && (
          <InfoRow
            icon="sparkles-outline"
            title="Condition"
            detail={capitalized(item.condition)}
          />
        )}
        <InfoRow
          icon="shield-checkmark-outline"
          title="Insured for both of you"
          detail="Damage, missing pieces, no return"
          onPress={() => setExplaining(true)}
        />
        <InfoRow
          icon="time-outline"
          title="Preferred meetup"
          detail={item.meetupPref || 'Agree a time in the chat'}
        />
        {limitsHandover(item) && (
          <InfoRow
            icon="calendar-outline"
            title="Pickup and return"
            detail={`On ${handoverDaysInWords(item.handoverDays)} only`}
          />
        )}
        {item.lat !== undefined && (
          <PlaceRow
            lat={item.lat}
            lng={item.lng}
            exact={item.exactPin}
            note={item.exactPin && item.pickupNote}
            {...place}
          />
        )}
      </Card>
      {explaining && (
        <Sheet
          title="Insured for both of you"
          onClose={() => setExplaining(false)}
        >
          <ClaimTerms />
        </Sheet>
      )}
    </>
  );
}

/** An item as borrowers see it, on Item detail and in the lender's preview. A bare card draws its top part. A `panel` goes beside the photos. */
export function ItemPresentation({
  item,
  distanceKm,
  notice,
  panel,
  onOwner,
  children,
}) {
  const styles = useStyles();
  const distance = useDistance();
  const [viewing, setViewing] = useState(null);
  const photos = item.photos ?? [
    { cardUrl: item.cardUrl, placeholder: item.placeholder },
  ];
  const line = [
    item.category && capitalized(item.category),
    distanceKm !== undefined && `${distance.rough(distanceKm)} away`,
  ];

  const carousel = photos.length > 0 && (
    <Carousel
      photos={photos}
      title={item.title}
      onOpen={setViewing}
      style={panel ? styles.largePhotos : styles.photos}
    />
  );
  const heading = (
    <Stack gap={4}>
      <Heading level={1} type="title" selectable>
        {item.title}
      </Heading>
      <Row wrap gap={4}>
        <Rating of={item} />
        <Text type="small" quiet>
          {line
            .filter(Boolean)
            .map((part) => `· ${part}`)
            .join(' ')}
        </Text>
      </Row>
    </Stack>
  );
  const facts = item.owner && <Facts item={item} onOwner={onOwner} />;

  return (
    <Stack gap={GUTTER}>
      {panel ? (
        <Row gap={20} align="flex-start" style={styles.words}>
          <Stack gap={12} grow>
            {carousel}
            {children}
          </Stack>
          <Stack gap={12} style={styles.panel}>
            <Card gap={16}>
              {heading}
              {panel}
            </Card>
            {notice}
            {facts}
          </Stack>
        </Row>
      ) : (
        <>
          {carousel}
          <Stack gap={12} style={styles.words}>
            {heading}
            {notice}
            {facts}
            {children}
          </Stack>
        </>
      )}
      {viewing !== null && (
        <PhotoViewer
          photos={photos}
          title={item.title}
          start={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = stylesHook(() => ({
  photos: { height: 320 },
  largePhotos: { height: 480, borderRadius: RADIUS.card, overflow: 'hidden' },
  panel: { width: '38%' },
  words: { paddingHorizontal: GUTTER },
}));
