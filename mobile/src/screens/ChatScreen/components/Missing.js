import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useStyles } from '../ChatScreen.styles';

/** Says that part of the thread could not be fetched. */
export const Missing = ({ onRetry, children }) => (
  <Row style={useStyles().missing}>
    <Problem>{children}</Problem>
    <Button label="Try again" kind="link" onPress={onRetry} />
  </Row>
);
