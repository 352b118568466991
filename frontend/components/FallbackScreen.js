import { useNavigation } from '@react-navigation/native';

import QueryFallback from './QueryFallback';
import Screen from './Screen';

/** A whole screen in place of one whose `query` has no data. */
export default function FallbackScreen({ title, query }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={() => navigation.goBack()}>
      <QueryFallback query={query} />
    </Screen>
  );
}
