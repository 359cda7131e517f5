import { REASON_FIELDS } from '@nearlend/rules/moderation';
import { ReportKind } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { moderationCalls } from '../../api/moderation';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { toastShown } from '../../store/toast';
import { FormText } from '../form/TextField';
import { Button, IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Problem, Text } from '../ui/Text';

/** `small` makes it an icon. What was typed is still there if its sheet is closed and opened again. */
export function ReportButton({ kind, subjectId, small }) {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [fileReport] = moderationCalls.useFileReportMutation();
  const form = useCheckedForm(REASON_FIELDS, { reason: '' });
  const name = `Report this ${kind}`;
  const button = { icon: 'flag-outline', onPress: () => setIsOpen(true) };

  const send = form.submit(async ({ reason }, key) => {
    await fileReport({ kind, subjectId, reason, key }).unwrap();
    form.reset();
    setIsOpen(false);
    dispatch(toastShown('Thank you. Lender services will look at it.'));
  });

  return (
    <>
      {small ? (
        <IconButton name={name} {...button} />
      ) : (
        <Button label={name} kind="link" {...button} />
      )}
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Text quiet>
            {kind === ReportKind.CHAT &&
              'Lender services will see its latest messages. '}
            The other member is not told who reported them.
          </Text>
          <FormText
            form={form}
            name="reason"
            label="What is wrong?"
            multiline
            autoFocus
          />
          <Problem centre>{form.failure?.message}</Problem>
          <Button label="Send report" writes onPress={send} />
        </Sheet>
      )}
    </>
  );
}
