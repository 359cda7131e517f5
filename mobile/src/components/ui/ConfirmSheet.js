import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export const ConfirmSheet = ({ question, onAnswer }) => (
  <Sheet title={question.title} onClose={() => onAnswer(false)}>
    <Text quiet>{question.body}</Text>
    <ButtonRow>
      <Button
        label={question.no ?? 'Not now'}
        kind="plain"
        large
        onPress={() => onAnswer(false)}
      />
      <Button
        label={question.yes}
        kind={question.danger ? 'danger' : 'main'}
        large
        onPress={() => onAnswer(true)}
      />
    </ButtonRow>
  </Sheet>
);
