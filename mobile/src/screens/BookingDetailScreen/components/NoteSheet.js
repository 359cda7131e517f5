import { NOTE_FIELDS } from '@nearlend/rules/booking-fields';
import { useDispatch } from 'react-redux';
import { FormText } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Problem, Text } from '../../../components/ui/Text';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { settle } from '../../../services/payments';

/** Open while it has a `question`. What was typed is still there if it is closed and opened again. */
export function NoteSheet({ booking, question, onClose }) {
  const dispatch = useDispatch();
  const form = useCheckedForm(NOTE_FIELDS, { note: '' });
  if (!question) return null;

  const send = form.submit(async ({ note }, key) => {
    await dispatch(settle({ booking, action: question.action, key, note }));
    form.reset();
    onClose();
  });

  return (
    <Sheet title={question.title} onClose={onClose}>
      <Text quiet>{question.body}</Text>
      <FormText
        form={form}
        name="note"
        label={question.noteLabel ?? 'What happened?'}
        hint="The other person and lender services can read this."
        optional
        multiline
      />
      <Problem centre>{form.failure?.message}</Problem>
      <Button
        label={question.yes}
        kind={question.danger ? 'danger' : 'main'}
        large
        writes
        onPress={send}
      />
    </Sheet>
  );
}
