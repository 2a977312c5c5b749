import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { sampleTask } from '../../../../test/support/samples';
import { TaskCard } from '../taskResults/TaskCard';

test('a task whose only pupil has left says so, with no count', () => {
  const task = { ...sampleTask('teacher', 'oak', { assignees: ['lia'] }), id: 'bonds' };
  render(
    <SafeAreaProvider initialMetrics={{ insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <TaskCard chosen task={task} pupils={[]} standings={new Map()} />
    </SafeAreaProvider>,
  );
  expect(screen.getByText('Nobody in the class has this task')).toBeOnTheScreen();
  expect(screen.queryByText(/0 of 0/)).toBeNull();
});
