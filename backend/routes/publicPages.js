import express from 'express';
import helmet from 'helmet';
import {
  createReport,
  createScore,
  handlePageError,
  requireLink,
  sendReportPhoto,
  showReportForm,
  showTracking,
} from '../controllers/publicPageController.js';
import { rejectUnknownRoute } from '../middlewares/errors.js';
import { receiveReportForm } from '../middlewares/reportForm.js';
import { CONTENT_SECURITY_POLICY } from '../views/renderView.js';

const PATH_PREFIXES = ['/r', '/t'];

function setPrivacyHeaders(_request, response, next) {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
  next();
}

const requirePoster = requireLink('reportLinks');
const requireTracking = requireLink('trackingLinks');

/** The residents' pages. They respond with HTML, and the token in the path is their only access control. */
export default express
  .Router()
  .use(
    PATH_PREFIXES,
    helmet({
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      referrerPolicy: { policy: 'no-referrer' },
    }),
    setPrivacyHeaders,
  )
  .get('/r/:token', requirePoster, showReportForm)
  .post('/r/:token', requirePoster, receiveReportForm(createReport))
  .get('/t/:token', requireTracking, showTracking)
  .post('/t/:token', requireTracking, express.urlencoded(), createScore)
  .get('/t/:token/photos/:number', requireTracking, sendReportPhoto)
  .use(PATH_PREFIXES, rejectUnknownRoute, handlePageError);
