import { LIMITS } from '@nearlend/rules/limits';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Each number of stars that a review can give. */
export const STARS = Array.from({ length: LIMITS.stars }, (_, at) => at + 1);

const ratingInWords = ({ ratingAvg, ratingCount }) =>
  ratingCount === 0
    ? 'No reviews yet'
    : `${ratingAvg.toFixed(1)} (${ratingCount})`;

export const Rating = ({ of }) => (
  <Row gap={4}>
    <Icon
      name={of.ratingCount === 0 ? 'star-outline' : 'star'}
      size={14}
      tone="warning"
    />
    <Text type="small" quiet>
      {ratingInWords(of)}
    </Text>
  </Row>
);
