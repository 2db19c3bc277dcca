import { useNavigation } from '@react-navigation/native';

import { TimeZonePicker } from '../components/timeZones/TimeZonePicker';

/** Passes the chosen zone back to the Edit Event form. Route params: `timeZone`. */
export function EventTimeZoneScreen({ route }) {
  const navigation = useNavigation();

  function returnTimeZone(pickedTimeZone) {
    navigation.popTo('EditEvent', { pickedTimeZone }, { merge: true });
  }

  return <TimeZonePicker selectedZone={route.params.timeZone} onSelect={returnTimeZone} />;
}
