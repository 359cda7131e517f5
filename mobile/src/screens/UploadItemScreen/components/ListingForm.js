import { LIMITS } from '@nearlend/rules/limits';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Locked } from '../../../components/form/Locked';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useListingDraft } from '../../../hooks/useListingDraft';
import { usePhotoList } from '../../../hooks/usePhotoList';
import { DISCARD_DRAFT } from '../../../services/listing/draft-words';
import { selectBatch } from '../../../store/batch';
import { editName, newListingName } from '../../../store/drafts';
import { selectUser } from '../../../store/session';
import { useStyles } from '../UploadItemScreen.styles';
import { usePublish } from '../hooks/usePublish';
import { ListingFields } from './ListingFields';
import { ListingFooter } from './ListingFooter';
import { Preview } from './Preview';

const PART_NAMES = {
  photoKeys: 'photos',
  priceText: 'price',
  priceUnit: 'price unit',
  pin: 'location',
  meetupPref: 'meetup time',
  blockedDays: 'blocked days',
  handoverDays: 'pickup and return days',
  worthText: 'replacement value',
  pickupNote: 'pickup note',
};

/** The one form for the new listing in `slot` and, given `item`, for an edit. */
export function ListingForm({ slot, item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scroll = useRef(null);
  const [previewing, setPreviewing] = useState(false);

  const userId = useSelector(selectUser).id;
  const name = item ? editName(userId, item.id) : newListingName(userId, slot);
  const [isRow] = useState(useSelector(selectBatch).names.includes(name));
  const listing = useListingDraft(name, item);
  const { draft, stored, changed, change, isPublishing } = listing;
  const [isResumedEdit] = useState(Boolean(item && stored));
  const isUnsent =
    changed.length > 0 && !isPublishing && !listing.mayHaveArrived;
  const photos = usePhotoList({
    keys: draft.photoKeys,
    onChange: (photoKeys) => change({ photoKeys }),
    purpose: PhotoPurpose.ITEM,
    max: LIMITS.itemPhotos,
  });

  // A new listing waits as a draft. An edit left half done would be a surprise later, so it is settled now.
  const leave = useLeaveGuard(Boolean(item) && isUnsent, listing.discard);
  const publisher = usePublish(listing, {
    onProblems: (names) => scroll.current?.revealFirst(names),
    onDone: () =>
      leave(() =>
        item || isRow
          ? navigation.goBack()
          : navigation.popTo('Tabs', { screen: 'MyItems' }),
      ),
  });

  async function discard() {
    if (await confirm(DISCARD_DRAFT)) listing.discard();
  }

  const header = (
    <Header
      title={item ? 'Edit item' : 'Upload item'}
      modal
      onBack={navigation.goBack}
    >
      {isUnsent && (
        <Text type="caption" quiet style={styles.state}>
          {item ? 'Not saved' : 'Draft saved'}
        </Text>
      )}
    </Header>
  );
  const footer = (
    <ListingFooter
      listing={listing}
      publisher={publisher}
      onPreview={() => setPreviewing(true)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Scroll ref={scroll}>
        {isResumedEdit && isUnsent && (
          <Text type="small" tone="warning">
            {`Unsaved changes: ${changed.map((part) => PART_NAMES[part] ?? part).join(', ')}.`}
          </Text>
        )}
        <Locked gap={20} locked={isPublishing}>
          <ListingFields
            listing={listing}
            photos={photos}
            errors={publisher.errors}
          />
          {!item && Boolean(stored) && (
            <Button
              label="Discard draft"
              icon="trash-outline"
              kind="danger"
              onPress={discard}
            />
          )}
        </Locked>
      </Scroll>
      {previewing && (
        <Preview
          listing={listing}
          photos={photos.photos}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Screen>
  );
}
