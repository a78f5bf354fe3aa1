/** Runs the project's due jobs before a read, and refreshes `access.sequence`. */
export async function runDueJobs(request, _response, next) {
  const { services, access, projectId } = request;
  if (await services.jobs.runDueJobs(access.sequence)) {
    ({ sequence: access.sequence } = await services.models.readAccess({
      projectId,
    }));
  }
  next();
}
