import { randomUUID } from 'node:crypto';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
} from '@estatecrew/domain/core/time.js';
import AsyncLock from 'async-lock';
import { encodeSizes, IMAGE_SIZES } from './images.js';
import { canReadMedia } from './mediaAccess.js';
import { getRecord } from '../sync/reads.js';

const DEFAULT_DAILY_UPLOAD_QUOTA = 1000;
const UNATTACHED_RETENTION_MS = 60 * DAY_MS;

// Each upload has its own `fileId`, so no concurrent upload or deletion of its key touches its files.
export const getFileName = ({ projectId, fileId, isPdf }, size) =>
  `${projectId}/${fileId.slice(0, 2)}/${fileId}.${isPdf ? 'full.pdf' : `${size}.jpg`}`;

/** A PDF starts with its header. A truncated one has no end marker. */
const isPdfContent = bytes =>
  bytes.toString('latin1', 0, 5) === '%PDF-' && bytes.includes('%%EOF');

/** Files are written before their row and deleted after it, so a row always has its files. */
export function createMediaService({
  models,
  mediaStore,
  transactions,
  clock,
  config,
}) {
  const uploaderQueues = new AsyncLock({ maxPending: Infinity });

  const deleteFiles = media =>
    Promise.all(
      IMAGE_SIZES.map(size => mediaStore.deleteFile(getFileName(media, size))),
    );

  // The status is 429 because the app keeps the photo queued and retries it.
  async function assertQuota(uploaderId) {
    const quota = config.dailyUploadQuota ?? DEFAULT_DAILY_UPLOAD_QUOTA;
    const windowStart = addMilliseconds(clock.getNow(), -DAY_MS);
    const uploads = await models.find('media', {
      filter: { uploaderId, createdAt: { gt: windowStart } },
      sort: ['createdAt'],
      isDescending: true,
      limit: quota,
    });
    if (uploads.length === quota) {
      const delayMs = getElapsedMs(windowStart, uploads.at(-1).createdAt);
      throw new DomainError(
        'upload_quota_exceeded',
        `the account has uploaded ${quota} files in 24 hours`,
        { details: { quota, retryAfterSeconds: Math.ceil(delayMs / 1000) } },
      );
    }
  }

  /** Returns the media `key`, which a concurrent upload may have inserted first. Only a member may upload a PDF. */
  async function insertUpload({ id: uploaderId, projectId }, key, bytes) {
    if (uploaderId) {
      await assertQuota(uploaderId);
    }
    const isPdf = Boolean(uploaderId) && isPdfContent(bytes);
    const files = isPdf ? { full: bytes } : await encodeSizes(bytes);
    const upload = {
      id: key,
      projectId,
      uploaderId,
      fileId: randomUUID(),
      byteCount: files.full.length,
      isPdf,
      attachments: [],
    };
    try {
      for (const size of Object.keys(files)) {
        await mediaStore.writeFile(getFileName(upload, size), files[size]);
      }
    } catch (error) {
      await deleteFiles(upload);
      throw error;
    }
    // If this rejects, the row may still have been committed, so the files stay.
    const media = await transactions.runOperation(
      { projectId },
      function* insertMedia({ records }) {
        return (
          (yield* records.get('media', key)) ?? records.insert('media', upload)
        );
      },
    );
    if (media.fileId !== upload.fileId) {
      await deleteFiles(upload);
    }
    return media;
  }

  /** Stores the image or PDF as `key`. The uploader's repeat of an upload changes nothing. */
  const storeUpload = (member, key, bytes) =>
    uploaderQueues.acquire(member.id, async () => {
      const media =
        (await getRecord(models, member.projectId, 'media', key)) ??
        (await insertUpload(member, key, bytes));
      if (media.uploaderId !== member.id) {
        throw new DomainError(
          'duplicate',
          `media ${key} belongs to another uploader`,
        );
      }
    });

  /** Stores an image that no member uploaded, and returns its key for a system operation to attach. */
  const storeSystemImage = (projectId, bytes) =>
    uploaderQueues.acquire(projectId, async () => {
      const uploader = { id: null, projectId };
      return (await insertUpload(uploader, randomUUID(), bytes)).id;
    });

  async function readMedia(member, key, size) {
    const media = await getRecord(models, member.projectId, 'media', key);
    if (!media || !(await canReadMedia(models, member, media))) {
      throw new DomainError('not_found', `media has no visible record ${key}`);
    }
    const bytes = await mediaStore.readFile(getFileName(media, size));
    return { bytes, isPdf: media.isPdf };
  }

  /** Deletes the project's erased media, and those that no record has referred to for UNATTACHED_RETENTION_MS. */
  async function deleteUnattachedMedia(projectId) {
    const cutoff = addMilliseconds(clock.getNow(), -UNATTACHED_RETENTION_MS);
    const deleted = await models.withProjectLock(projectId, async locked => {
      const rows = await locked.delete('media', {
        projectId,
        or: [{ closedAt: { lt: cutoff } }, { erasedAt: { ne: null } }],
      });
      if (rows.length > 0) {
        // A command that has already read one of these rows now fails its commit, and runs again.
        const { sequence } = await locked.readAccess({ projectId });
        await locked.update(
          'projectSequences',
          { projectId },
          { changeSeq: sequence.changeSeq + 1 },
        );
      }
      return rows;
    });
    for (const media of deleted) {
      await deleteFiles(media);
    }
  }

  return { storeUpload, storeSystemImage, readMedia, deleteUnattachedMedia };
}
