import { IconButton } from '@app/components/IconButton';
import { AcknowledgeScreen } from '@app/features/alerts/screens/AcknowledgeScreen';
import { AllTagsFilterScreen } from '@app/features/all-tags/screens/AllTagsFilterScreen';
import { RemovedTagsScreen } from '@app/features/all-tags/screens/RemovedTagsScreen';
import { CalibrateScreen } from '@app/features/calibration/screens/CalibrateScreen';
import { ConfigureScreen } from '@app/features/configuration/screens/ConfigureScreen';
import { SetupScreen } from '@app/features/configuration/screens/SetupScreen';
import { NearbyFilterScreen } from '@app/features/nearby/screens/NearbyFilterScreen';
import { AddPhotoScreen } from '@app/features/photos/screens/AddPhotoScreen';
import { PhotoScreen } from '@app/features/photos/screens/PhotoScreen';
import { BulkReadOutScreen } from '@app/features/read-out/screens/BulkReadOutScreen';
import { RenameScreen } from '@app/features/tags/screens/RenameScreen';
import { MemberScreen } from '@app/features/team/screens/MemberScreen';
import { TeamScreen } from '@app/features/team/screens/TeamScreen';
import { EditTemplateScreen } from '@app/features/templates/screens/EditTemplateScreen';
import { TemplateScreen } from '@app/features/templates/screens/TemplateScreen';
import { UploadsScreen } from '@app/features/uploads/screens/UploadsScreen';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { EventDetailScreen } from '@app/screens/EventDetailScreen';
import { LogScreen } from '@app/screens/settings/LogScreen';
import { TagDetailScreen } from '@app/screens/tag-detail/TagDetailScreen';

import { Group, Screen } from './AppStack';
import { MainTabs } from './MainTabs';

const MODAL_OPTIONS = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
} as const;

export function renderStackScreens() {
  return (
    <Group>
      <Screen
        name="Main"
        component={MainTabs}
        options={{ title: 'Home', headerShown: false }}
      />
      <Screen
        name="TagDetail"
        component={TagDetailScreen}
        options={{ title: 'Tag' }}
      />
      <Screen
        name="EventDetail"
        component={EventDetailScreen}
        options={{ title: 'Reading' }}
      />
      <Screen
        name="BulkReadOut"
        component={BulkReadOutScreen}
        options={{ title: 'Read out all' }}
      />
      <Screen name="Photo" component={PhotoScreen} />
      <Screen name="Template" component={TemplateScreen} />
      <Screen name="Uploads" component={UploadsScreen} />
      <Screen name="Log" component={LogScreen} options={{ title: 'App log' }} />
    </Group>
  );
}

export function renderModalScreens() {
  return (
    <Group screenOptions={MODAL_OPTIONS}>
      <Screen
        name="Setup"
        component={SetupScreen}
        options={{ title: 'Set up tag' }}
      />
      <Screen name="Configure" component={ConfigureScreen} />
      <Screen name="Calibrate" component={CalibrateScreen} />
      <Screen name="Rename" component={RenameScreen} />
      <Screen name="Acknowledge" component={AcknowledgeScreen} />
      <Screen
        name="AddPhoto"
        component={AddPhotoScreen}
        options={{ title: 'Add photo' }}
      />
      <Screen
        name="NearbyFilter"
        component={NearbyFilterScreen}
        options={{ title: 'Filters' }}
      />
      <Screen
        name="AllTagsFilter"
        component={AllTagsFilterScreen}
        options={{ title: 'Filters' }}
      />
    </Group>
  );
}

/** React Navigation removes these screens when the user loses the manager role. */
export function renderManagerScreens() {
  return (
    <>
      <Screen
        name="RemovedTags"
        component={RemovedTagsScreen}
        options={{ title: 'Removed tags' }}
      />
      <Screen name="Team" component={TeamScreen} />
      <Group screenOptions={MODAL_OPTIONS}>
        <Screen
          name="EditTemplate"
          component={EditTemplateScreen}
          options={({ route }) => ({
            title: route.params.template ? 'Edit template' : 'New template',
          })}
        />
        <Screen
          name="Member"
          component={MemberScreen}
          options={({ route }) => ({
            title: route.params.user ? 'Member' : 'New member',
          })}
        />
      </Group>
    </>
  );
}

function CloseButton() {
  const navigation = useAppNavigation();
  return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
}
