import {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from 'react-native-notify-kit';

export const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: 'Cargo alerts',
  description: 'A tag reported a reading outside its limits.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const ANDROID_ICON_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#0B5C8A',
};
