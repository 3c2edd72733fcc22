import { StackActions, useNavigation } from '@react-navigation/native';
import type { DayKey } from '@/lib/time/days';
import { useHomeStore } from '@/stores/home-store';

/** Returns a function that leaves the pushed screens and shows `day` on the Timeline. Null is today. */
export function useOpenDay(): (day: DayKey | null) => void {
  const navigation = useNavigation();
  const selectDay = useHomeStore(state => state.selectDay);
  return day => {
    selectDay(day);
    navigation.dispatch(StackActions.popTo('Home'));
  };
}
