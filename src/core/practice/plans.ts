import type { Question } from '../arithmetic';
import type { Day } from '../days';
import { dealQuestions, MOST_ANSWERS } from '../dealing';
import { hopQuestion } from '../hop';
import { currentSkill, pathFrom, type Recall } from '../recall';
import type { SkillId } from '../skills';
import { topicOf, type Topic } from '../topic';
import type { PlaySettings, Round } from './game';

/** A game that is ready to start. */
export type RoundPlan = Omit<Round, 'id' | 'startedAt' | 'playedAt' | 'recordToBeat' | 'answers'>;

export function basicPlan(topic: Topic, questions: Question[]): RoundPlan {
  const unattached = { taskId: null, taskTitle: null, challengeId: null };
  return {
    ...unattached,
    type: 'practice',
    format: 'set',
    ...topicOf(topic),
    timer: false,
    questions,
  };
}

function dealtPlan(topic: Topic, count: number, seed: number): RoundPlan {
  return basicPlan(topic, dealQuestions({ ...topic, count, seed }));
}

export function planPractice(settings: PlaySettings, seed: number): RoundPlan {
  const { length, timer } = settings;
  return length === 'free'
    ? { ...dealtPlan(settings, MOST_ANSWERS, seed), format: 'free' }
    : { ...dealtPlan(settings, length, seed), timer };
}

export function planHop(
  recall: Recall,
  startSkill: SkillId | null,
  day: Day,
  seed: number,
): RoundPlan {
  const hop = { recall, skills: pathFrom(startSkill), day, seed };
  const { level } = currentSkill(recall, startSkill);
  const first = hopQuestion({ ...hop, answers: [] });
  return { ...basicPlan({ operation: 'mixed', level }, [first]), format: 'hop', hop };
}

export function planTask(
  task: Topic & { id: string; title: string; questionCount: number },
  seed: number,
): RoundPlan {
  return {
    ...dealtPlan(task, task.questionCount, seed),
    type: 'task',
    taskId: task.id,
    taskTitle: task.title,
  };
}

export function planChallenge(
  challenge: Topic & { id: string },
  count: number,
  seed: number,
): RoundPlan {
  return { ...dealtPlan(challenge, count, seed), type: 'challenge', challengeId: challenge.id };
}
