import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

/** For a screen that is closed with an X rather than left with Back. */
export const taskScreenOptions = { animation: 'slide_from_bottom' } as const;
