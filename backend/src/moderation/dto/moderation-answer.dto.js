import { uuid } from '@nearlend/rules/checks';
import { Moderation, ReportKind } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  described,
  orNull,
  pageAnswerOf,
  string,
  time,
} from '../../http/answers.js';
import { MemberAnswer } from '../../users/dto/user-answer.dto.js';

export const FiledReportAnswer = answerOf(
  'FiledReport',
  'A report that waits for an agent',
  {
    id: uuid,
    kind: choiceOf(ReportKind),
    subjectId: uuid,
  },
);

export const ModerationAnswer = answerOf(
  'Moderation',
  'One step that an agent took',
  {
    id: uuid,
    agentId: uuid,
    action: choiceOf(Moderation),
    subjectId: uuid,
    memberId: described(uuid, 'Whom it concerns'),
    reason: string,
    createdAt: time,
  },
);

export const ReportAnswer = answerOf('Report', 'A report, as agents see it', {
  ...FiledReportAnswer.fields,
  title: string,
  excerpt: described(
    string,
    'The subject’s words when it was reported. Of a chat, its latest messages',
  ),
  reason: string,
  reporterId: uuid,
  reporter: MemberAnswer,
  memberId: described(uuid, 'Whose the subject is'),
  member: MemberAnswer,
  memberSuspended: boolean,
  history: described(
    arrayOf(ModerationAnswer),
    'The latest steps that concern that member',
  ),
  createdAt: time,
  closedAt: orNull(time),
});

export const ReportPageAnswer = pageAnswerOf(ReportAnswer);
