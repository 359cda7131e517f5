import { countOf } from '@nearlend/rules/counting';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { useOnline } from '../../../hooks/useOnline';
import { messageQueued } from '../../../store/outbox';
import { RECENT_MESSAGES } from '../../../store/threads';
import { useStyles } from '../ChatScreen.styles';
import { useReadMarks } from '../hooks/useReadMarks';
import { keyOf, NEAR_END, useReadingPlace } from '../hooks/useReadingPlace';
import { Bubble } from './Bubble';
import { Missing } from './Missing';

const HOLD_STILL = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_END,
};

// In a browser any scroll would count as a drag, and take the focus from the box.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function Earlier({ earlier: { exist, failure, retry } }) {
  const styles = useStyles();
  const online = useOnline();
  if (!exist) return null;
  if (!online)
    return (
      <Text quiet centre style={styles.earlier}>
        Reconnect to see more.
      </Text>
    );
  return failure ? (
    <Missing onRetry={retry}>Earlier messages could not be loaded.</Missing>
  ) : (
    <Spinner style={styles.earlier} />
  );
}

export function Thread({ chatId, thread: { rows, messages, earlier } }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { unreadBelow, scrollTo, measure, listProps } = useReadingPlace(
    rows,
    useReadMarks(chatId, messages),
  );

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: messageQueued,
          effect: () => scrollTo(0),
        }),
      ),
    [dispatch, scrollTo],
  );

  return (
    <>
      <FlatList
        {...listProps}
        inverted
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <View style={styles.row} onLayout={measure(item)}>
            <Bubble row={item} />
          </View>
        )}
        contentContainerStyle={styles.thread}
        initialNumToRender={RECENT_MESSAGES}
        keyboardDismissMode={DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_STILL}
        onEndReached={earlier.load}
        ListFooterComponent={<Earlier earlier={earlier} />}
      />
      {unreadBelow > 0 && (
        <View style={styles.marker}>
          <Button
            label={countOf(unreadBelow, 'new message')}
            icon="arrow-down"
            large={false}
            onPress={() => scrollTo(0)}
          />
        </View>
      )}
    </>
  );
}
