export * from './SegmentedTabs';
