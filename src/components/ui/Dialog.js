import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export function Dialog({ title, message, actions, cancelLabel, onClose }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const chosenValueRef = useRef(null);

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  function closeWithValue(value) {
    chosenValueRef.current = value;
    sheetRef.current.dismiss();
  }

  const footer = (
    <>
      {actions.map(({ value, ...buttonProps }) => (
        <Button key={buttonProps.label} onPress={() => closeWithValue(value)} {...buttonProps} />
      ))}
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => closeWithValue(null)}
      />
    </>
  );

  return (
    <Sheet ref={sheetRef} onDismiss={() => onClose(chosenValueRef.current)}>
      <SheetContent title={title} message={message} footer={footer} />
    </Sheet>
  );
}
