// What most server tests need. Importing it starts the worker's shared server.
import { createProject, fetchMemo, signUp } from './requests';
import { server, waitForJobs } from './shared-server';
import { uploadMemo } from './upload-requests';

export * from './requests';
export * from './shared-server';
export * from './test-client';
export * from './test-files';
export * from './upload-requests';

export const createAdmin = (baseUrl = server.url) =>
  signUp(baseUrl, { companyName: 'Acme Roofing', displayName: 'Ada Admin' });

/** A new company with its admin, and a project with one folder. */
export async function createCompany(baseUrl = server.url) {
  const admin = await createAdmin(baseUrl);
  return { admin, ...(await createProject(admin)) };
}

/** Uploads a file to the shared server and returns its memo once the thumbnail job has run. */
export async function uploadProcessedMemo(...parameters: Parameters<typeof uploadMemo>) {
  const memo = await uploadMemo(...parameters);
  await waitForJobs();
  return fetchMemo(parameters[0], memo);
}
