import { localDay } from '@/core';

// The steps from what 1.0 stored. Its types are spelt out here, since today's will move on.

type Basics = [
  id: string,
  type: string,
  format: string,
  operation: string,
  level: number,
  taskId: string | null,
  taskTitle: string | null,
  challengeId: string | null,
  startedAt: number,
];

type Game = [
  basics: Basics,
  status: string,
  questionCount: number,
  finishedAt: number,
  day: string,
  answers: unknown[],
];

type Round = [
  basics: Basics,
  table: number | null,
  timer: boolean,
  recordToBeat: number,
  playedAt: number,
  questions: unknown[],
  answers: unknown[],
];

interface Profile {
  link: unknown;
  avatarUnsent: boolean;
  lastSettings: { operation: string; table: number | null } | null;
}

function tableFocus(operation: string, table: number | null): object {
  return table ? { skills: [`${operation === 'div' ? 'divide' : 'times'}-${table}`] } : {};
}

function nameBasics(row: Basics): object {
  const [id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt] = row;
  return { id, type, format, operation, level, taskId, taskTitle, challengeId, startedAt };
}

export function gameFrom1([basics, status, questionCount, finishedAt, day, answers]: Game): object {
  return { ...nameBasics(basics), status, questionCount, finishedAt, day, answers };
}

export function roundFrom1(row: Round): object {
  const [basics, table, timer, recordToBeat, playedAt, questions, answers] = row;
  const day = localDay(playedAt);
  const focus = tableFocus(basics[3], table);
  return {
    ...nameBasics(basics),
    ...focus,
    timer,
    recordToBeat,
    playedAt,
    day,
    questions,
    answers,
  };
}

export function profileFrom1({
  link,
  avatarUnsent,
  lastSettings: last,
  ...profile
}: Profile): object {
  const lastSettings = last && { ...last, ...tableFocus(last.operation, last.table) };
  return { ...profile, lastSettings, enrolment: link, unsent: avatarUnsent ? ['avatarId'] : [] };
}

export function ledgerFrom1(ledger: object): object {
  return { ...ledger, pages: 0 };
}
