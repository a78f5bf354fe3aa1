/** Brings derived records (tasks, runs, reminders) up to date before a read. */
export async function runDueJobs(request, _response, next) {
  const { services, access, projectId } = request;
  if (await services.jobs.runDueJobs(access.sequence)) {
    ({ sequence: access.sequence } = await services.models.readAccess({
      projectId,
    }));
  }
  next();
}
