import { REFUSALS } from '@nearlend/rules/refusals';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/ui/Button';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import {
  describeNeeds,
  describeRun,
  DISCARD_DRAFT,
} from '../../../services/listing/draft-words';
import { formOf, verdictOn } from '../../../services/listing/failures';
import { stopPublishing } from '../../../services/listing/publish';
import { selectListing } from '../../../services/listing/select-listing';
import { discardDraft } from '../../../services/listing/settle';
import { photosProblem } from '../../../services/photos/uploads';
import {
  partsOfName,
  selectDraftTitle,
  selectProgress,
  selectStoredDraft,
} from '../../../store/drafts';
import { photoByKey } from '../../../store/photos';
import { selectUser } from '../../../store/session';
import { capitalized } from '../../../utils/format';
import { useStyles } from '../MyItemsScreen.styles';

function headingOf(name, { runId, failure }, run) {
  if (runId) return { icon: 'cloud-upload-outline', title: run.doing };
  if (failure)
    return {
      icon: 'alert-circle-outline',
      title: capitalized(verdictOn(name, failure)),
    };
  return {
    icon: 'create-outline',
    title: `Continue your ${partsOfName(name).itemId ? 'edit' : 'draft'}`,
  };
}

/** A new listing or an edit that has not reached the server yet. */
export function DraftRow({ name }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const title = useSelector((state) => selectDraftTitle(state, name));
  const progress = useSelector((state) => selectProgress(state, name));
  const keys = useSelector(
    (state) => selectStoredDraft(state, name)?.photoKeys,
  );
  const stored = useSelector((state) => state.photos);
  const hasPayouts = useSelector((state) => selectUser(state)?.payoutsEnabled);
  const needs = useSelector((state) =>
    partsOfName(name).itemId
      ? undefined
      : describeNeeds(selectListing(state, name).problems, progress.failure),
  );
  const confirm = useConfirm(progress.runId);

  async function discard() {
    if (await confirm(DISCARD_DRAFT)) dispatch(discardDraft(name));
  }

  const { runId, failure } = progress;
  const photos = keys?.map((key) => photoByKey(stored, key)) ?? [];
  const run = describeRun(name, photos);
  const note = runId ? run.waiting : !failure && needs;
  const isMended =
    hasPayouts && failure?.code === REFUSALS.PAYOUTS_REQUIRED.code;
  return (
    <Card gap={4} style={styles.row}>
      <Row>
        <Stack grow>
          <InfoRow
            {...headingOf(name, progress, run)}
            detail={title}
            onPress={() => navigation.navigate(...formOf(name))}
          />
        </Stack>
        {runId ? (
          <Button
            label="Stop"
            name={`${run.stop} ${title}`}
            kind="plain"
            onPress={() => void dispatch(stopPublishing(name))}
          />
        ) : (
          <IconButton
            name={`Discard ${title}`}
            icon="trash-outline"
            onPress={discard}
          />
        )}
      </Row>
      {Boolean(note) && (
        <Text type="small" quiet>
          {note}
        </Text>
      )}
      <Problem>
        {failure &&
          !isMended &&
          (failure.message ?? photosProblem(photos) ?? needs)}
      </Problem>
    </Card>
  );
}
