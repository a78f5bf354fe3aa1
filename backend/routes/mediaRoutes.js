import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { Router } from 'express';
import { sendMedia, uploadMedia } from '../controllers/mediaController.js';
import { requireMember } from '../middlewares/access.js';
import { receiveFile } from '../middlewares/upload.js';

export default Router()
  .post('/media', requireMember(), receiveFile(MAX_UPLOAD_BYTES), uploadMedia)
  .get('/media/:id', requireMember(), sendMedia);
