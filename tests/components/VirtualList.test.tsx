import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { VirtualList } from '../../src/components';
import { advanceTime, SCREEN_METRICS } from '../support/renderApp';

function TitleList({ titles }) {
  return (
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <VirtualList<string>
        data={titles}
        renderItem={({ item }) => <Text>{item}</Text>}
      />
    </SafeAreaProvider>
  );
}

it('ignores a late layout event of a row that has been removed', async () => {
  render(<TitleList titles={['A-1', 'A-2', 'A-3']} />);
  await advanceTime(10);
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(view => view.props.index === 2).props;
  screen.rerender(<TitleList titles={['A-1']} />);
  await advanceTime(10);

  const sendLayoutEvent = () =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 56 } } });

  expect(sendLayoutEvent).not.toThrow();
});
