import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from '@/lib/navigation/routes';

export const Stack = createNativeStackNavigator<RootStackParams>();
