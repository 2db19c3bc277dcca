import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';

/** Shows the `value` of the option called `name`, or its `prompt` while `value` is null. */
export function OptionChip({ icon, name, value, label = value, prompt, onPress }) {
  const { t } = useTranslation();

  if (value === null) {
    return <Chip icon={TriangleAlert} tone="warning" label={prompt} onPress={onPress} />;
  }
  return (
    <Chip
      icon={icon}
      label={label}
      accessibilityLabel={t('common.labelledValue', { label: name, value })}
      onPress={onPress}
    />
  );
}
