export * from './ListSection';
export * from './SectionHeader';
