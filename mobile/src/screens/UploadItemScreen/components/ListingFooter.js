import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Problem } from '../../../components/ui/Text';
import {
  describeEarlierItem,
  describeRun,
} from '../../../services/listing/draft-words';

function noteOf(listing, { gotPayouts }) {
  const { publishedAs } = listing.progress;
  if (listing.isPublishing) {
    const { doing, waiting } = describeRun(listing.name, listing.photos);
    return { tone: 'primary', text: `${doing} ${waiting ?? ''}`.trim() };
  }
  if (gotPayouts)
    return {
      tone: 'success',
      text: 'Payouts are set up. You can publish now.',
    };
  return {
    tone: 'warning',
    text: publishedAs && describeEarlierItem(publishedAs),
  };
}

/** `publisher` comes from `usePublish`. */
export function ListingFooter({ listing, publisher, onPreview }) {
  const { name, item, photos, isPublishing } = listing;
  const note = noteOf(listing, publisher);
  const aside = isPublishing
    ? {
        label: 'Stop',
        name: describeRun(name, photos).stop,
        onPress: publisher.stop,
      }
    : { label: 'Preview', onPress: onPreview };
  return (
    <>
      <Problem centre tone={note.tone}>
        {note.text}
      </Problem>
      <Problem centre>{publisher.problem}</Problem>
      <ButtonRow gap={10} shares={[1, 2]}>
        <Button kind="plain" large {...aside} />
        <Button
          label={item ? 'Save' : 'Publish'}
          writes
          busy={isPublishing}
          onPress={publisher.publish}
        />
      </ButtonRow>
    </>
  );
}
