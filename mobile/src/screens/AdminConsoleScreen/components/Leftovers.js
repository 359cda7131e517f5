import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';

/** What is left in the forms of a case that was closed under the agent's hands. `why` says what happened. */
export function Leftovers({ forms, why }) {
  const unsent = forms.filter(
    (form) => !form.isSubmitting && (form.text || form.failure),
  );
  if (unsent.length === 0) return null;
  return (
    <Card>
      <Problem>{why} Yours was not sent.</Problem>
      {unsent.map(
        ({ text }, index) =>
          Boolean(text) && (
            <Text key={index} quiet selectable>
              {text}
            </Text>
          ),
      )}
      <Button
        label="Dismiss"
        kind="plain"
        onPress={() => unsent.forEach((form) => form.clear())}
      />
    </Card>
  );
}
