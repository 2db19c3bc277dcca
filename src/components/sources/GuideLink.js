import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';

export function GuideLink({ label }) {
  const navigation = useNavigation();

  return <Button variant="plain" label={label} onPress={() => navigation.navigate('Guide')} />;
}
