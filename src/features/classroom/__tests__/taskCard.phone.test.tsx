import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { wait } from '../../../../test/phone/system';
import { sampleTask } from '../../../../test/support/samples';
import { TaskCard } from '../taskResults/TaskCard';

jest.useFakeTimers();

test('a task whose only pupil has left says so, with no count', async () => {
  const task = { ...sampleTask('teacher', 'oak', { assignees: ['lia'] }), id: 'bonds' };
  render(
    <SafeAreaProvider initialMetrics={{ insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <TaskCard chosen task={task} pupils={[]} standings={new Map()} />
    </SafeAreaProvider>,
  );
  await wait();
  expect(screen.getByText('Nobody in the class has this task')).toBeOnTheScreen();
  expect(screen.queryByText(/0 of 0/)).toBeNull();
});
