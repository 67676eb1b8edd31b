export * from './ScreenLayout';
