import { LIMITS } from '@nearlend/rules/limits';
import { visibleLength } from '@nearlend/rules/visible-text';
import { TextField } from '../../../components/form/TextField';
import { CategoryTiles } from '../../../components/listing/CategoryTiles';
import { HandoverDaysField } from '../../../components/listing/HandoverDaysField';
import { LocationField } from '../../../components/listing/LocationField';
import { MeetupField } from '../../../components/listing/MeetupField';
import { PhotosField } from '../../../components/photos/PhotosField';
import { BlockedDaysField } from './BlockedDaysField';
import { DetailsFields } from './DetailsFields';
import { PriceField } from './PriceField';

function countNear(text, max) {
  const count = visibleLength(text);
  return count > 0.8 * max && `${count} of ${max}`;
}

export function ListingFields({ listing, photos, errors }) {
  const { draft, change } = listing;
  return (
    <>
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
      <HandoverDaysField listing={listing} error={errors.handoverDays} />
      <BlockedDaysField listing={listing} error={errors.blockedPeriods} />
      <DetailsFields listing={listing} errors={errors} />
    </>
  );
}
