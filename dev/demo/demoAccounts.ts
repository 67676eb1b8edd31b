export const DEMO_ORGANISATION_NAME = 'Rhinegate Freight';
export const MANAGER_EMAIL = 'manager@haulfinch.example';
export const DRIVER_EMAIL = 'driver@haulfinch.example';
