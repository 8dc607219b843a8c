import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '../../src/components';
import { advanceTime } from '../support/renderApp';

function buildSheet(props) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Sheet title="Sign off" onClose={jest.fn()} {...props} />
    </SafeAreaInsetsContext>
  );
}

it('calls onClosed once after it has closed', async () => {
  const onClosed = jest.fn();
  render(buildSheet({ isOpen: true, onClosed }));
  await advanceTime(1000);

  screen.rerender(buildSheet({ isOpen: false, onClosed }));
  await advanceTime(1000);

  expect(onClosed).toHaveBeenCalledTimes(1);
});
