import { randomUUID } from 'node:crypto';
import { finished } from 'node:stream';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { PHOTO_LONG_SIDE_PX } from '@estatecrew/domain/core/media.js';
import { readPosterSubject } from '@estatecrew/domain/inbox/reportLinks.js';
import {
  getReportPath,
  getTrackingPath,
  MAX_REPORT_PHOTO_COUNT,
} from '@estatecrew/domain/inbox/rules.js';
import {
  readTracking,
  scoreSchema,
  scoreThroughLink,
} from '@estatecrew/domain/inbox/tracking.js';
import {
  getTranslator,
  LANGUAGES,
} from '@estatecrew/domain/locales/translators.js';
import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { recordError } from '../middlewares/errors.js';
import { readAsSystem } from '../services/commands/systemReads.js';
import { submitReport } from '../services/inbox/submitReport.js';
import { getFileName } from '../services/media/media.js';
import { getRecord } from '../services/sync/reads.js';
import {
  describeRejection,
  readSharedData,
  readTrackingData,
} from '../views/pageData.js';
import { renderView } from '../views/renderView.js';

const TOKEN_PATTERN = /^[\w-]{1,64}$/;

const getChosenLanguage = ({ query }) =>
  LANGUAGES.find(language => language === query.language);

const getLanguage = request =>
  getChosenLanguage(request) ??
  (request.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);

/** The form's texts, with the line breaks that the user typed. */
const getFormValues = ({ body }) =>
  Object.fromEntries(
    Object.entries(body ?? {})
      .filter(([, value]) => typeof value === 'string')
      .map(([name, value]) => [name, value.replaceAll('\r\n', '\n')]),
  );

function sendView(request, response, name, data) {
  const language = getLanguage(request);
  const page = renderView(name, {
    ...data,
    language,
    t: getTranslator(language),
    otherLanguages: LANGUAGES.filter(code => code !== language).map(code => ({
      code,
      name: getTranslator(code)(`languages.${code}`),
    })),
  });
  response.vary('Accept-Language').type('html');
  // Ending the response may close the connection, so that waits until the request is drained.
  response.set('Content-Length', Buffer.byteLength(page)).write(page);
  finished(request.resume(), () => response.end());
}

/** Sends the view `name` with the data of the generator `readData(context, formats)`, and any `error` of its form. */
async function sendProjectView(request, response, name, readData, error) {
  const { project } = response.locals;
  const language = getLanguage(request);
  const formats = createFormats(getTranslator(language), project, language);
  const rejection = error && recordError(error, request, response);
  const data = await readAsSystem(
    request.services,
    project,
    function* readPage(context) {
      return {
        ...(yield* readData(context, formats)),
        ...(yield* readSharedData(context, formats)),
      };
    },
  );
  sendView(request, response, name, {
    ...data,
    ...describeRejection(formats.t, rejection),
    values: getFormValues(request),
  });
}

function redirectToTracking(request, response, link) {
  const language = getChosenLanguage(request);
  response.redirect(
    303,
    getTrackingPath(link) + (language ? `?language=${language}` : ''),
  );
}

/** Sets `response.locals.link` to the `entity` record with the path's token, and `project` to its project. */
export const requireLink = entity => async (request, response, next) => {
  const { models } = request.services;
  const { token } = request.params;
  const [link] = TOKEN_PATTERN.test(token)
    ? await models.find(entity, { filter: { token } })
    : [];
  const project =
    link &&
    (await getRecord(models, link.projectId, 'projects', link.projectId));
  if (!link || link.closedAt || project.suspendedAt) {
    throw new DomainError('not_found', `${entity} has no usable token`);
  }
  Object.assign(response.locals, { link, project });
  next();
};

function sendReportForm(request, response, error) {
  const { submissionId } = getFormValues(request);
  const { link } = response.locals;
  function* readForm(context) {
    return {
      // A POST removes its own URL from the browser's cache, so the form posts to another.
      action: `${getReportPath(link)}?language=${getChosenLanguage(request) ?? ''}&submit`,
      subject: yield* readPosterSubject(context, link),
      submissionId: isUuid(submissionId) ? submissionId : randomUUID(),
      hadPhotos: request.files?.length > 0 || Boolean(error?.fields?.photos),
      photoLimits: {
        maxCount: MAX_REPORT_PHOTO_COUNT,
        longSidePx: PHOTO_LONG_SIDE_PX,
      },
    };
  }
  return sendProjectView(request, response, 'reportForm', readForm, error);
}

export function showReportForm(request, response) {
  // Back then shows the stored page, whose `submissionId` makes a second sending a repeat.
  response.set('Cache-Control', 'private, no-cache');
  return sendReportForm(request, response);
}

export async function createReport(request, response, parseError) {
  try {
    if (parseError) {
      throw parseError;
    }
    const link = await submitReport(request.services, response.locals, {
      values: getFormValues(request),
      photoPaths: request.files
        ?.filter(({ size }) => size > 0)
        .map(({ path }) => path),
      address: request.ip,
    });
    redirectToTracking(request, response, link);
  } catch (error) {
    await sendReportForm(request, response, error);
  }
}

const sendTracking = (request, response, error) =>
  sendProjectView(
    request,
    response,
    'tracking',
    (context, formats) =>
      readTrackingData(context, formats, response.locals.link),
    error,
  );

export const showTracking = (request, response) =>
  sendTracking(request, response);

export async function createScore(request, response) {
  const { link, project } = response.locals;
  try {
    const fields = parseInput(scoreSchema, getFormValues(request));
    await request.services.transactions.runOperation(
      { projectId: project.id },
      context => scoreThroughLink(context, link, fields),
    );
    redirectToTracking(request, response, link);
  } catch (error) {
    await sendTracking(request, response, error);
  }
}

export async function sendReportPhoto({ services, params }, response) {
  const { link, project } = response.locals;
  const { report } = await readAsSystem(services, project, context =>
    readTracking(context, link),
  );
  const key = report?.photoKeys[Number(params.number) - 1];
  if (!key) {
    throw new DomainError(
      'not_found',
      'the report has no photo of this number',
    );
  }
  const media = await getRecord(services.models, project.id, 'media', key);
  response
    .type('jpeg')
    .send(await services.mediaStore.readFile(getFileName(media, 'full')));
}

export function handlePageError(error, request, response, _next) {
  const { status } = recordError(error, request, response);
  if (!response.headersSent) {
    sendView(request, response, 'error', {
      cause: status === 404 ? 'gone' : 'failure',
    });
  }
}
