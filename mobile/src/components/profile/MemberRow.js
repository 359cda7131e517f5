import { nameOf } from '../../utils/format';
import { Avatar } from '../ui/Photo';
import { Rating } from '../ui/Rating';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const Outline = ({ user, caption }) => (
  <Row gap={12}>
    <Stack gap={2} grow>
      {caption && (
        <Text type="caption" quiet>
          {caption}
        </Text>
      )}
      <Text type="strong">{nameOf(user)}</Text>
      <Row wrap gap={12} lineGap={0}>
        <Rating of={user} />
        <Text type="small" quiet>
          Joined in {new Date(user.createdAt).getFullYear()}
        </Text>
      </Row>
    </Stack>
    <Avatar user={user} size={52} />
  </Row>
);

export const MemberRow = ({ onPress, ...outline }) =>
  onPress ? (
    <Touch role="link" onPress={onPress}>
      <Outline {...outline} />
    </Touch>
  ) : (
    <Outline {...outline} />
  );
