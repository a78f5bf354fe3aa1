import { Router } from 'express';
import { sendImage, uploadImage } from '../controllers/mediaController.js';
import { requireMember } from '../middlewares/access.js';
import { receiveFile } from '../middlewares/upload.js';
import { MAX_UPLOAD_BYTES } from '../services/media/media.js';

export default Router()
  .post('/media', requireMember(), receiveFile(MAX_UPLOAD_BYTES), uploadImage)
  .get('/media/:id', requireMember(), sendImage);
