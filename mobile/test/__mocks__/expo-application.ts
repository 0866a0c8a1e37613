export const applicationId = 'org.prelude.app';
