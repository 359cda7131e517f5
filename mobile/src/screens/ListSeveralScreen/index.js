import { countOf } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { useConfirm } from '../../hooks/useConfirm';
import { discardBatch } from '../../services/listing/batch';
import { DISCARD_DRAFT } from '../../services/listing/draft-words';
import { selectBatch } from '../../store/batch';
import { useStyles } from './ListSeveralScreen.styles';
import { AddPhotos } from './components/AddPhotos';
import { BatchFooter } from './components/BatchFooter';
import { ListingRow } from './components/ListingRow';
import { SharedFields } from './components/SharedFields';
import { usePublishAll } from './hooks/usePublishAll';

const askToDiscard = (count) => ({
  ...DISCARD_DRAFT,
  title: `Discard ${countOf(count, 'draft')}?`,
  body: 'The text and photos will be removed.',
  no: 'Keep',
});

export function ListSeveralScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const batch = useSelector(selectBatch);
  const scroll = useRef(null);
  const [titles] = useState(() => new Map());
  const { publish, pinError, outcome } = usePublishAll((names) =>
    scroll.current?.revealFirst(names),
  );
  const { names, isPublishing } = batch;
  const hasRows = names.length > 0;

  async function discard() {
    if (await confirm(askToDiscard(names.length))) dispatch(discardBatch());
  }

  const header = (
    <Header title="List several" modal onBack={navigation.goBack}>
      {hasRows && !isPublishing && (
        <Text type="caption" quiet style={styles.state}>
          Drafts saved
        </Text>
      )}
    </Header>
  );
  const footer = hasRows && (
    <BatchFooter batch={batch} outcome={outcome} onPublish={publish} />
  );
  return (
    <Screen header={header} footer={footer}>
      <Scroll ref={scroll} gap={12}>
        {!hasRows && (
          <EmptyState
            icon="images-outline"
            title="A photo of each thing"
            body={`Add up to ${LIMITS.batchPhotos}. Each becomes a row that needs only a title and a price.`}
          />
        )}
        {names.map((name, index) => (
          <ListingRow
            key={name}
            name={name}
            number={index + 1}
            above={names[index - 1]}
            below={names[index + 1]}
            titles={titles}
          />
        ))}
        <AddPhotos />
        {hasRows && <SharedFields locked={isPublishing} pinError={pinError} />}
        {hasRows && !isPublishing && (
          <Button
            label="Discard all"
            icon="trash-outline"
            kind="danger"
            onPress={discard}
          />
        )}
      </Scroll>
    </Screen>
  );
}
