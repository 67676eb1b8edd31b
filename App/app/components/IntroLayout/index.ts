export * from './IntroLayout';
