import type { ReactNode } from 'react';
import { isKnownTopic, moveTopic } from '@/core';
import { FocusPicker, type PickerProps } from './FocusPicker';
import { LevelPicker, OperationPicker } from './levelPickers';
import { UpdateNeeded } from './UpdateNeeded';

/** Operation, level and focus, for a Column. Pass what it gives through `topicOf` to store it. */
export function TopicPicker({ topic, onChange, stars }: PickerProps): ReactNode {
  return (
    <>
      <OperationPicker
        operation={topic.operation}
        onChange={(operation) => onChange(moveTopic(topic, { operation }))}
      />
      <LevelPicker
        operation={topic.operation}
        level={topic.level}
        onChange={(level) => onChange(moveTopic(topic, { level }))}
      />
      {isKnownTopic(topic) ? (
        <FocusPicker topic={topic} onChange={onChange} stars={stars} />
      ) : (
        <UpdateNeeded />
      )}
    </>
  );
}
