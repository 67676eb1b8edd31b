export * from './ScreenList';
