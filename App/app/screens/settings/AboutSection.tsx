import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { selectSession } from '@app/features/auth/slice';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

export function AboutSection() {
  const navigation = useAppNavigation();
  const { appVersion, buildNumber, deviceModel, osDescription } =
    useServices().about;
  return (
    <ListSection header="About">
      <ListRow title="Version" value={`${appVersion} (${buildNumber})`} />
      <ListRow title="Device" value={`${deviceModel}, ${osDescription}`} />
      <ListRow
        title="Server"
        value={useAppSelector(selectSession)?.serverUrl}
      />
      <ListRow title="App log" onPress={() => navigation.navigate('Log')} />
    </ListSection>
  );
}
