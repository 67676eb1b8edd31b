import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import dayjs from 'dayjs';

import type { DatePickerProps } from '@app/services/types';
import { useAppTheme } from '@app/theme';

import { DateDialog } from './DateDialog';

export function IosDatePicker(props: DatePickerProps) {
  const { title, mode, initialDate, onConfirm, onCancel } = props;
  const { dark, colors } = useAppTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <DateDialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(dayjs(date).startOf('minute').toDate())}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </DateDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
