import { Screen } from '../../components';
import { HomeGreeting } from './HomeGreeting';

export function HomeScreen() {
  return (
    <Screen isTab>
      <HomeGreeting />
    </Screen>
  );
}
