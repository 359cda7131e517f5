import { LIMITS } from '@nearlend/rules/limits';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { usePhotoList } from '../../../hooks/usePhotoList';
import { draftName } from '../../../store/drafts';
import { selectUser } from '../../../store/session';
import { useStyles } from '../UploadItemScreen.styles';
import { useListingDraft } from '../hooks/useListingDraft';
import { usePublish } from '../hooks/usePublish';
import { ListingFields } from './ListingFields';
import { ListingFooter } from './ListingFooter';
import { Preview } from './Preview';

const DISCARD = {
  title: 'Discard this draft?',
  body: 'Its text and photos will be removed.',
  yes: 'Discard',
  no: 'Keep it',
  danger: true,
};

const PART_NAMES = {
  photoKeys: 'photos',
  priceText: 'price',
  priceUnit: 'price unit',
  pin: 'location',
  meetupPref: 'meetup time',
  blockedDays: 'blocked days',
};

/** The one form for a new listing and, given `item`, for an edit. */
export function ListingForm({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scroll = useRef(null);
  const [previewing, setPreviewing] = useState(false);

  const name = draftName(useSelector(selectUser).id, item?.id);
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
    // After the messages have taken their room.
    onProblems: (names) =>
      requestAnimationFrame(() => scroll.current?.revealFirst(names)),
    onDone: () =>
      leave(() =>
        item
          ? navigation.goBack()
          : navigation.popTo('Tabs', { screen: 'MyItems' }),
      ),
  });

  async function discard() {
    if (await confirm(DISCARD)) listing.discard();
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
        <Stack
          gap={20}
          collapsable={false}
          inert={isPublishing}
          importantForAccessibility={
            isPublishing ? 'no-hide-descendants' : 'auto'
          }
          accessibilityElementsHidden={isPublishing}
          style={isPublishing && styles.locked}
        >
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
        </Stack>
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
