import { ActionButton } from '@app/components/ActionButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { AcknowledgementNotice } from '@app/features/alerts/components/AcknowledgementNotice';
import { AlertList } from '@app/features/alerts/components/AlertList';
import { IncidentSection } from '@app/features/alerts/components/IncidentSection';
import { selectCachedIncidents } from '@app/features/alerts/incidentsSlice';
import { selectIsManager } from '@app/features/auth/slice';
import { EventChartSection } from '@app/features/events/components/EventChartSection';
import { EventSummary } from '@app/features/events/components/EventSummary';
import { useGetEventDetailQuery } from '@app/features/events/endpoints';
import { selectTag } from '@app/features/tags/selectors';
import { selectServerTagId } from '@app/features/uploads/selectors';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';

export function EventDetailScreen({
  route,
  navigation,
}: AppScreenProps<'EventDetail'>) {
  const { event } = route.params;
  const tagId = useAppSelector(state =>
    selectServerTagId(state, route.params.tagId),
  );
  const isManager = useAppSelector(selectIsManager);
  const tag = useAppSelector(state => selectTag(state, tagId));
  const detail = useGetEventDetailQuery({ tagId, event }).currentData;
  const cachedIncident = useAppSelector(selectCachedIncidents)?.find(
    ({ worstEvent }) =>
      worstEvent.tagId === tagId &&
      worstEvent.tagSeq === event.tagSeq &&
      worstEvent.occurredAt === event.occurredAt,
  );
  const incident = detail?.incident ?? cachedIncident ?? null;

  const header = (
    <>
      {incident && <AcknowledgementNotice incident={incident} />}
      <EventSummary
        tagId={tagId}
        event={event}
        tagName={tag?.name ?? detail?.tagName}
        readByEmail={detail?.readByEmail}
      />
      <EventChartSection tagId={tagId} event={event} incident={incident} />
      {incident && <IncidentSection incident={incident} />}
    </>
  );
  const footer = isManager && incident?.isOpen && (
    <ActionButton
      icon="account-check"
      label="Acknowledge"
      onPress={() =>
        navigation.navigate('Acknowledge', { tagId, tagName: incident.tagName })
      }
    />
  );

  return (
    <ScreenLayout footer={footer}>
      <AlertList incidentId={incident?.id} header={header} />
    </ScreenLayout>
  );
}
