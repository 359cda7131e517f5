import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { Locked } from '../../../components/form/Locked';
import { TextBox } from '../../../components/form/TextBox';
import { useScrollPlace } from '../../../components/layout/Scroll';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { useListingDraft } from '../../../hooks/useListingDraft';
import { useListingErrors } from '../../../hooks/useListingErrors';
import { useMoney } from '../../../hooks/useMoney';
import { describeEarlierItem } from '../../../services/listing/draft-words';
import { formOf } from '../../../services/listing/failures';
import { useStyles } from '../ListSeveralScreen.styles';
import { CategoryChip, UnitChip } from './RowChoices';
import { RowPhoto } from './RowPhoto';
import { RowTools } from './RowTools';

function messagesOf({ photos, progress: { failure, publishedAs } }, errors) {
  const { lng, ...byField } = errors;
  const photoProblem = photos.find(({ problem }) => problem)?.problem;
  const messages = [
    ...Object.values({
      ...byField,
      ...(photoProblem && { photoUrls: photoProblem }),
    }),
    !failure?.fields && failure?.message,
    publishedAs && describeEarlierItem(publishedAs),
  ];
  return [...new Set(messages.filter(Boolean))];
}

/** One draft of the batch. It puts its title box among the `titles`, and goes on to that of the row `below`. */
export const ListingRow = memo(function ListingRow({
  name,
  number,
  above,
  below,
  titles,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const money = useMoney();
  const listing = useListingDraft(name);
  const [errors] = useListingErrors(listing);
  const [focused, setFocused] = useState(null);
  const place = useScrollPlace(name, focused);
  const price = useRef(null);
  const { draft, change, isPublishing } = listing;
  const messages = isPublishing ? [] : messagesOf(listing, errors);
  const open = () => navigation.push(...formOf(name));

  const box = (field) => ({
    wrong: Boolean(errors[field]),
    contentStyle: styles.input,
    onFocus: () => setFocused(field),
    onBlur: () => setFocused((now) => (now === field ? null : now)),
  });
  const leadsTo = (next) => ({
    returnKeyType: 'next',
    blurOnSubmit: false,
    onSubmitEditing: () => next()?.focus(),
  });

  return (
    <Card
      ref={place}
      collapsable={false}
      style={[styles.row, messages.length > 0 && styles.wrongRow]}
    >
      <Locked gap={2} locked={isPublishing}>
        <Row gap={10} align="flex-start">
          <RowPhoto photos={listing.photos} number={number} onPress={open} />
          <Stack grow>
            <TextBox
              ref={(input) => {
                titles.set(name, input);
                return () => titles.delete(name);
              }}
              aria-label={`Title of item ${number}`}
              placeholder="What is it?"
              value={draft.title}
              onChangeText={(title) => change({ title })}
              {...box('title')}
              {...leadsTo(() => price.current)}
            />
            <Row wrap>
              <TextBox
                ref={price}
                aria-label={`Price of item ${number}`}
                prefix={<Text quiet>{money.symbol}</Text>}
                placeholder="Price"
                inputMode="decimal"
                value={draft.priceText}
                style={styles.price}
                onChangeText={(priceText) => change({ priceText })}
                {...box('price')}
                {...(below
                  ? leadsTo(() => titles.get(below))
                  : { returnKeyType: 'done' })}
              />
              <UnitChip listing={listing} number={number} />
            </Row>
          </Stack>
        </Row>
        <Row wrap gap={0}>
          <CategoryChip listing={listing} number={number} />
          <RowTools
            listing={listing}
            above={above}
            number={number}
            onOpen={open}
          />
        </Row>
        {messages.length > 0 && (
          <Problem style={styles.problems}>{messages.join(' ')}</Problem>
        )}
      </Locked>
    </Card>
  );
});
