import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Row, Stack } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { useOnline } from '../../../hooks/useOnline';
import { stopBatch } from '../../../services/listing/batch';
import { describeBatchRun } from '../../../services/listing/draft-words';
import { selectRowsUnderWay } from '../../../store/batch';
import { useStyles } from '../ListSeveralScreen.styles';

export function BatchFooter({ batch, outcome, onPublish }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const online = useOnline();
  const underWay = useSelector(selectRowsUnderWay);
  if (!batch.isPublishing)
    return (
      <>
        <Problem centre tone="warning">
          {outcome}
        </Problem>
        <Button label="Publish all" writes onPress={onPublish} />
      </>
    );

  return (
    <Row gap={16}>
      <Stack gap={6} grow>
        <Text type="strong" role="status">
          {describeBatchRun(batch, underWay)}
        </Text>
        <View style={styles.bar}>
          <ProgressBar
            aria-label="Publishing"
            animatedValue={batch.published / (batch.published + underWay || 1)}
            style={styles.bar}
          />
        </View>
        <Text type="caption" quiet>
          {online
            ? 'You can leave this screen meanwhile.'
            : 'It goes on when you reconnect.'}
        </Text>
      </Stack>
      <Button
        label="Stop"
        name="Stop publishing"
        kind="plain"
        onPress={() => dispatch(stopBatch())}
      />
    </Row>
  );
}
