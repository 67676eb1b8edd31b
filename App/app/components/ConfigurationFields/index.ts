export * from './ConfigurationFields';
export * from './configurationForm';
