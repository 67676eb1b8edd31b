import { useState } from 'react';

import { getCurrentTimestamp, type Tag } from '@haulfinch/data';

import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SwitchRow } from '@app/components/SwitchRow';
import { useServices } from '@app/services/ServicesContext';
import { formatDateTime } from '@app/utils/timeText';

import { useEditTagMutation } from './endpoints';

export function DeliverySection({ tag }: { tag: Tag }) {
  const { DatePicker } = useServices().views;
  const [editTag, { error }] = useEditTagMutation();
  const [pickerDate, setPickerDate] = useState<Date>();
  const { dueAt, deliveredAt } = tag;

  function saveDueTime(newDueAt: string) {
    // A due time after the delivery belongs to the tag's next trip.
    const isNextTrip = deliveredAt !== null && newDueAt > deliveredAt;
    void editTag({
      tag,
      body: { dueAt: newDueAt, deliveredAt: isNextTrip ? null : undefined },
    });
  }

  return (
    <>
      <ListSection
        header="Delivery"
        footer="Past its due time, a tag shows as delayed until it is marked delivered."
      >
        <ListRow
          title="Due"
          value={dueAt ? formatDateTime(dueAt) : 'Not set'}
          onPress={() => setPickerDate(new Date(dueAt ?? Date.now()))}
        />
        {dueAt && (
          <ListRow
            title="Clear due time"
            titleTone="primary"
            accessory={null}
            onPress={() => editTag({ tag, body: { dueAt: null } })}
          />
        )}
        <SwitchRow
          title="Mark delivered"
          subtitle={deliveredAt ? formatDateTime(deliveredAt) : undefined}
          isOn={deliveredAt !== null}
          onChange={isOn =>
            editTag({
              tag,
              body: { deliveredAt: isOn ? getCurrentTimestamp() : null },
            })
          }
        />
      </ListSection>
      <ApiErrorNotice error={error} />
      {pickerDate && (
        <DatePicker
          title="Due time"
          mode="datetime"
          initialDate={pickerDate}
          onCancel={() => setPickerDate(undefined)}
          onConfirm={date => {
            setPickerDate(undefined);
            saveDueTime(date.toISOString());
          }}
        />
      )}
    </>
  );
}
