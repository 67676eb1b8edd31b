import { useState } from 'react';
import { Dialog } from 'react-native-paper';

import dayjs from 'dayjs';

import { TextField } from '@app/components/TextField';
import { TrackDiagram } from '@app/components/TrackDiagram';
import { DateDialog } from '@app/modules/DateDialog';
import type { DatePickerProps, NativeViews } from '@app/services/types';

const FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DD HH:mm' };

function FakeDatePicker(props: DatePickerProps) {
  const { title, mode, initialDate, onConfirm, onCancel } = props;
  const format = FORMATS[mode];
  const [text, setText] = useState(dayjs(initialDate).format(format));
  const [errorMessage, setErrorMessage] = useState<string>();

  function confirmText(): void {
    const date = dayjs(text.trim()).toDate();
    if (dayjs(date).format(format) !== text.trim()) {
      setErrorMessage(`Enter a valid date as ${format}`);
      return;
    }
    // The native pickers keep the time of day of initialDate in this mode.
    if (mode === 'date') {
      date.setHours(initialDate.getHours(), initialDate.getMinutes());
    }
    onConfirm(date);
  }

  return (
    <DateDialog
      title={title}
      confirmLabel="OK"
      onConfirm={confirmText}
      onCancel={onCancel}
    >
      <Dialog.Content>
        <TextField
          label={title}
          placeholder={format}
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirmText}
          errorMessage={errorMessage}
        />
      </Dialog.Content>
    </DateDialog>
  );
}

export const fakeViews: NativeViews = {
  TrackMap: TrackDiagram,
  DatePicker: FakeDatePicker,
};
