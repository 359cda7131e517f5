import { LIMITS } from '@nearlend/rules/limits';
import { visibleLength } from '@nearlend/rules/visible-text';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Scroll } from '../../../components/layout/Scroll';
import { Row } from '../../../components/layout/Stack';
import { PhotosField } from '../../../components/photos/PhotosField';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/Confirm';
import { Problem, Text } from '../../../components/ui/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useListingDraft } from '../../../hooks/useListingDraft';
import { usePhotoList } from '../../../hooks/usePhotoList';
import { usePublish } from '../../../hooks/usePublish';
import { toastShown } from '../../../store/toast';
import { BlockedDaysField } from './BlockedDaysField';
import { CategoryTiles } from './CategoryTiles';
import { LocationField } from './LocationField';
import { MeetupField } from './MeetupField';
import { Preview } from './Preview';
import { PriceField } from './PriceField';

const DISCARD = {
  title: 'Discard this draft?',
  body: 'Its text and photos will be removed.',
  yes: 'Discard',
  no: 'Keep it',
  danger: true,
};

function countNear(text, max) {
  const count = visibleLength(text);
  return count > 0.8 * max && `${count} of ${max}`;
}

/** The one form for a new listing and, given `item`, for an edit. */
export function ListingForm({ item }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const scroll = useRef(null);
  const [previewing, setPreviewing] = useState(false);

  const listing = useListingDraft(item);
  const { draft, change } = listing;
  const photos = usePhotoList({
    keys: draft.photoKeys,
    onChange: (photoKeys) => change({ photoKeys }),
    purpose: PhotoPurpose.ITEM,
    max: LIMITS.itemPhotos,
  });

  // A new listing waits as a draft. An edit left half done would be a surprise later, so it is settled now.
  const leave = useLeaveGuard(
    Boolean(item) && listing.isSaved,
    listing.discard,
  );
  const { publish, errors, problem, reset } = usePublish(listing, {
    // After the messages have taken their room.
    onProblems: (names) =>
      requestAnimationFrame(() => scroll.current?.revealFirst(names)),
    onDone() {
      dispatch(
        toastShown(
          item ? 'Changes saved' : 'Published. Neighbours can find it now.',
        ),
      );
      if (navigation.isFocused())
        leave(() =>
          item
            ? navigation.goBack()
            : navigation.popTo('Tabs', { screen: 'MyItems' }),
        );
    },
  });

  async function discard() {
    if (!(await confirm(DISCARD))) return;
    reset();
    listing.discard();
  }

  const header = (
    <Header
      title={item ? 'Edit item' : 'Upload item'}
      modal
      onBack={navigation.goBack}
    >
      {listing.isSaved && (
        <Text type="caption" quiet style={{ marginRight: 10 }}>
          Draft saved
        </Text>
      )}
    </Header>
  );
  const footer = (
    <>
      <Problem centre>{problem}</Problem>
      <Row gap={10} align="flex-start">
        <Button
          label="Preview"
          kind="plain"
          large
          grow
          onPress={() => setPreviewing(true)}
        />
        <Button
          label={item ? 'Save' : 'Publish'}
          grow={2}
          writes
          onPress={publish}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Scroll ref={scroll}>
        <PhotosField list={photos} hasCover error={errors.photoUrls} />
        <TextField
          name="title"
          label="Title"
          placeholder="What are you lending?"
          aside={countNear(draft.title, LIMITS.titleMax)}
          value={draft.title}
          error={errors.title}
          onChangeText={(title) => change({ title })}
        />
        <CategoryTiles listing={listing} error={errors.category} />
        <PriceField listing={listing} error={errors.price} />
        <LocationField listing={listing} error={errors.lat} />
        <TextField
          name="description"
          label="Description"
          optional
          multiline
          placeholder="What is included, and anything a borrower should know"
          aside={countNear(draft.description, LIMITS.description)}
          value={draft.description}
          error={errors.description}
          onChangeText={(description) => change({ description })}
        />
        <MeetupField listing={listing} error={errors.meetupPref} />
        <BlockedDaysField
          listing={listing}
          item={item}
          error={errors.blockedPeriods}
        />
        {!item && listing.isSaved && (
          <Button
            label="Discard draft"
            icon="trash-outline"
            kind="danger"
            onPress={discard}
          />
        )}
      </Scroll>
      {previewing && (
        <Preview
          listing={listing}
          item={item}
          photos={photos.photos}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Screen>
  );
}
