import { oneOf } from '@nearlend/rules/checks';
import { REASON_FIELDS } from '@nearlend/rules/moderation';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Moderation, ReportKind } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { moderationCalls } from '../../../api/moderation';
import { Field } from '../../../components/form/Field';
import { FormText } from '../../../components/form/TextField';
import { Scroll } from '../../../components/layout/Scroll';
import { MemberRow } from '../../../components/profile/MemberRow';
import { Button } from '../../../components/ui/Button';
import { RadioRow } from '../../../components/ui/InfoRow';
import { Loaded } from '../../../components/ui/Loaded';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Tag } from '../../../components/ui/Tag';
import { Heading, Problem, Text } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { capitalized, formatMoment, nameOf } from '../../../utils/format';
import { useDraftForm } from '../hooks/useDraftForm';

const CHECKS = { action: oneOf('what to do', Moderation), ...REASON_FIELDS };
const REFUNDS =
  'Bookings whose handover nobody has confirmed are refunded in full.';

/** `on(report)` gives the subject of an action, if the report offers it. */
const ACTIONS = {
  [Moderation.DISMISS]: {
    icon: 'close-outline',
    detail: 'Nothing changes. The reporter is shown the reason.',
    on: ({ id, closedAt }) => !closedAt && id,
  },
  [Moderation.REMOVE_ITEM]: {
    icon: 'trash-outline',
    detail: `It goes for good. ${REFUNDS}`,
    on: ({ kind, subjectId, closedAt }) =>
      kind === ReportKind.ITEM && !closedAt && subjectId,
  },
  [Moderation.REMOVE_REVIEW]: {
    icon: 'trash-outline',
    detail: 'It goes for good, with its stars.',
    on: ({ kind, subjectId, closedAt }) =>
      kind === ReportKind.REVIEW && !closedAt && subjectId,
  },
  [Moderation.SUSPEND]: {
    icon: 'ban-outline',
    detail: `The member cannot sign in, and their items are hidden. ${REFUNDS}`,
    on: ({ memberId, memberSuspended }) => !memberSuspended && memberId,
  },
  [Moderation.RESTORE]: {
    icon: 'arrow-undo-outline',
    detail: 'The member can sign in again, and their items return.',
    on: ({ memberId, memberSuspended }) => memberSuspended && memberId,
  },
};

function Decision({ report }) {
  const confirm = useConfirm(report.history.length);
  const [moderate] = moderationCalls.useModerateMutation();
  const form = useDraftForm(report.id, CHECKS, 'reason');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'action',
  });

  const decide = form.submit(async ({ action, reason }, key) => {
    const { detail, on } = ACTIONS[action];
    const subjectId = on(report);
    if (!subjectId) throw REFUSALS.ALREADY_DONE;
    if (
      !(await confirm({
        title: `${capitalized(action)}?`,
        body: detail,
        yes: 'Yes, do it',
      }))
    )
      return;
    await moderate({ action, subjectId, reason, key }).unwrap();
    form.clear();
  });

  return (
    <Card gap={16}>
      <Field label="Decision" error={fieldState.error?.message}>
        <Stack gap={12} role="radiogroup" aria-label="Decision">
          {Object.entries(ACTIONS)
            .filter(([, { on }]) => on(report))
            .map(([action, { icon, detail }]) => (
              <RadioRow
                key={action}
                icon={icon}
                title={capitalized(action)}
                detail={detail}
                chosen={field.value === action}
                onPress={() => field.onChange(action)}
              />
            ))}
        </Stack>
      </Field>
      <FormText
        form={form}
        name="reason"
        label="Reason"
        hint="It is recorded, and shown to whom it concerns."
        multiline
      />
      <Problem>{form.failure?.message}</Problem>
      <Button label="Decide" writes onPress={decide} />
    </Card>
  );
}

function Report({ report }) {
  const navigation = useNavigation();
  const { kind, title, excerpt, subjectId, member, history } = report;
  return (
    <Scroll gap={12}>
      <Card gap={8}>
        <Row wrap spread>
          <Heading>
            {capitalized(kind)}: {title}
          </Heading>
          {Boolean(report.closedAt) && <Tag label="Closed" />}
        </Row>
        {Boolean(excerpt) && <Text selectable>{excerpt}</Text>}
        <Text quiet selectable>
          {nameOf(report.reporter)} reported it on{' '}
          {formatMoment(report.createdAt)}: {report.reason}
        </Text>
        {kind === ReportKind.ITEM && (
          <Button
            label="Open the item"
            kind="soft"
            onPress={() => navigation.push('ItemDetail', { id: subjectId })}
          />
        )}
      </Card>
      <Card>
        <MemberRow
          user={member}
          caption={
            report.memberSuspended ? 'Suspended member' : 'Reported member'
          }
          onPress={() => navigation.push('Member', { id: member.id })}
        />
        {history.map(({ id, action, reason, createdAt }) => (
          <Text key={id} type="small" quiet>
            {capitalized(action)}, {formatMoment(createdAt)}: {reason}
          </Text>
        ))}
      </Card>
      <Decision report={report} />
    </Scroll>
  );
}

export const ReportDesk = ({ id }) => (
  <Loaded query={moderationCalls.useReportQuery(id)}>
    {(report) => <Report report={report} />}
  </Loaded>
);
