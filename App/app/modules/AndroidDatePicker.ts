import { useEffect, useEffectEvent, useState } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '@app/services/types';

interface DialogOptions {
  mode: 'date' | 'time';
  value: Date;
}

/**
 * Android has no combined dialog, so the time dialog follows the date dialog.
 * The library's component is avoided: it resets the user's selection whenever
 * a callback prop changes.
 */
export function AndroidDatePicker(props: DatePickerProps) {
  const [dialog, setDialog] = useState<DialogOptions>({
    mode: 'date',
    value: props.initialDate,
  });
  const handleResult = useEffectEvent((date: Date | null) => {
    if (!date) {
      props.onCancel();
    } else if (props.mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: date });
    } else {
      props.onConfirm(date);
    }
  });

  useEffect(() => {
    let isOpen = true;
    function reportResult(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      handleResult(date);
    }

    DateTimePickerAndroid.open({
      ...dialog,
      onValueChange: (_event, date) => reportResult(date),
      onDismiss: () => reportResult(null),
      // The dialog cannot open while the app has no Activity.
      onError: () => reportResult(null),
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      void DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
}
