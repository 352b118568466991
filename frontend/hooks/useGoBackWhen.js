import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once `isDone`. As an effect, it runs after the render that lifts DiscardChangesGuard. */
export function useGoBackWhen(isDone) {
  const navigation = useNavigation();

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
}
