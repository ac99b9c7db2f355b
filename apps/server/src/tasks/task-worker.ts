import { ApiError, type Problem } from '@project-documentation/domain';

/** CPU-heavy functions. Each is imported on first use, so that a thread loads only the libraries that it needs. */
const taskLoaders = {
  renderLogo: async () => (await import('../features/media/render-image')).renderLogo,
  renderPhoto: async () => (await import('../features/media/render-image')).renderPhoto,
  inspectPdf: async () => (await import('../features/media/inspect-pdf')).inspectPdf,
  extractOfficeText: async () => (await import('../features/media/extract-office-text')).extractOfficeText,
};

export type TaskName = keyof typeof taskLoaders;
export type TaskFunction<Name extends TaskName> = Awaited<ReturnType<(typeof taskLoaders)[Name]>>;

/** An error loses its class between threads, so a refusal travels as data. */
export type TaskOutcome = { result: unknown } | { refusal: Pick<Problem, 'code' | 'detail' | 'parameters'> };

export default async function executeTask({ name, input }: { name: TaskName; input: never }): Promise<TaskOutcome> {
  const runTask = await taskLoaders[name]();
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, detail: error.message, parameters: error.parameters } };
  }
}
