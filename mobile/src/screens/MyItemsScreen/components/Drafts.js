import { countOf } from '@nearlend/rules/counting';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { describeBatchRun } from '../../../services/listing/draft-words';
import { selectBatch, selectRowsUnderWay } from '../../../store/batch';
import { selectOwnDraftNames, selectProgress } from '../../../store/drafts';
import { useStyles } from '../MyItemsScreen.styles';
import { DraftRow } from './DraftRow';

const SHOWN_AT_FIRST = 3;

function BatchRow({ batch }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const underWay = useSelector(selectRowsUnderWay);
  const words = batch.isPublishing
    ? { title: 'Publishing…', detail: describeBatchRun(batch, underWay) }
    : {
        title: 'Continue listing several',
        detail: countOf(batch.names.length, 'draft'),
      };
  return (
    <Card style={styles.row}>
      <InfoRow
        icon="images-outline"
        {...words}
        onPress={() => navigation.navigate('ListSeveral')}
      />
    </Card>
  );
}

/** Latest first. A batch is one row, apart from those of its drafts that could not be published. */
export function Drafts() {
  const batch = useSelector(selectBatch);
  const names = useSelector(
    (state) =>
      selectOwnDraftNames(state)
        .filter(
          (name) =>
            !batch.names.includes(name) || selectProgress(state, name).failure,
        )
        .reverse(),
    shallowEqual,
  );
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? names : names.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {batch.names.some((name) => !names.includes(name)) && (
        <BatchRow batch={batch} />
      )}
      {shown.map((name) => (
        <DraftRow key={name} name={name} />
      ))}
      {shown.length < names.length && (
        <Button
          label={`Show all ${names.length} drafts`}
          kind="link"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
