export const capturesMigration = `
CREATE TABLE captures (
  id text PRIMARY KEY NOT NULL,
  kind text NOT NULL,
  startTime integer NOT NULL,
  fields text NOT NULL
);

ALTER TABLE uploadJobs ADD compressionCount integer DEFAULT 0 NOT NULL;
`;
