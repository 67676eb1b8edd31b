export * from './ScreenScrollView';
