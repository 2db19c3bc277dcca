import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';

import { usePresentedSheet } from '../../hooks/usePresentedSheet';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export function Dialog({ ref, title, message, actions, cancelLabel, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeSheet } = usePresentedSheet(onClose);
  useImperativeHandle(ref, () => ({ cancel: () => closeSheet() }));

  const footer = (
    <>
      {actions.map(({ value, ...buttonProps }) => (
        <Button key={buttonProps.label} onPress={() => closeSheet(value)} {...buttonProps} />
      ))}
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => closeSheet()}
      />
    </>
  );

  return (
    <Sheet {...sheetProps}>
      <SheetContent title={title} message={message} footer={footer} />
    </Sheet>
  );
}
