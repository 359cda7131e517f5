import { publicPoint } from '@nearlend/rules/geography';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch } from 'react-redux';
import { alertCalls } from '../../api/alerts';
import { formOf } from '../../services/listing/failures';
import { addDraft } from '../../services/listing/new-drafts';
import { stylesHook, TOUCH } from '../../theme';
import { capitalized } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Card, Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const wishInWords = ({ people, inWords }) =>
  `${people === 1 ? '1 person near you wants' : `${people} people near you want`} ${inWords}`;

/** What neighbours' alerts are waiting for. A tap starts that listing. */
export function WantedNearby({ around, most, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { currentData } = alertCalls.useWantedQuery(
    around ? publicPoint(around) : skipToken,
  );
  if (!currentData?.items.length) return null;

  function list({ thing }) {
    const name = dispatch(addDraft({ title: capitalized(thing) }));
    navigation.navigate(...formOf(name));
  }
  return (
    <Card gap={0} style={[style, styles.card]}>
      <Heading type="label" quiet>
        Wanted nearby
      </Heading>
      {currentData.items.slice(0, most).map((wish) => (
        <Touch key={wish.thing} onPress={() => list(wish)} style={styles.wish}>
          <Row>
            <Text type="small" grow>
              {wishInWords(wish)}
            </Text>
            <Icon name="add-circle" size={24} tone="primary" />
          </Row>
        </Touch>
      ))}
    </Card>
  );
}

const useStyles = stylesHook(() => ({
  card: { padding: 12, paddingBottom: 4 },
  wish: { minHeight: TOUCH, justifyContent: 'center' },
}));
